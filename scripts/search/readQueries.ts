import { readdirSync, readFileSync } from 'node:fs';
import * as z from 'zod';

import { LOCALES } from '../../src/catalog';

const EVALS_DIRECTORY = 'evals';

const querySchema = z.object({
  locale: z.enum(LOCALES.map(locale => locale.code)),
  query: z.string(),
  kind: z.string().default('keywords'),
  /** The acceptable situations, as ids without the language prefix. */
  expected: z.array(z.string()).default([]),
});

export type LabeledQuery = z.infer<typeof querySchema>;

export function listQueryFiles(): string[] {
  return readdirSync(EVALS_DIRECTORY)
    .filter(name => name.endsWith('.jsonl'))
    .map(name => `${EVALS_DIRECTORY}/${name}`);
}

export function readQueries(path: string): LabeledQuery[] {
  const lines = new TextDecoder().decode(readFileSync(path)).split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [querySchema.parse(JSON.parse(line))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${path}:${index + 1}: ${reason}`, { cause: error });
    }
  });
}
