import fc from 'fast-check';

import { loadBundledContent, LOCALES } from '../../src/catalog';
import { selectReplies } from '../../src/draws';
import { matchSituation } from '../../src/search';
import { TONES } from '../../src/types';
import { createSeededRandom, FakeUserStore } from '../fakes';
import { buildReplies } from '../fixtures/content';
import { buildSettings } from '../fixtures/records';
import { flushWrites, launchStore } from '../launchStore';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };

const toneArbitrary = fc.constantFrom(...TONES);

describe.each(LOCALES.map(locale => locale.code))('%s', code => {
  let getState;
  let keywordArbitrary;

  beforeAll(async () => {
    ({ getState } = await launchStore({
      userStore: new FakeUserStore({ settings: buildSettings({ locale: code }) }),
    }));
    const keywords = getState().catalog.searchIndex.situations.flatMap(
      situation => situation.keywords
    );
    keywordArbitrary = fc.nat(keywords.length - 1).map(index => keywords[index]);
  });
  afterEach(() => flushWrites(getState));

  test('any Unicode query gives three distinct replies', () => {
    const partArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'grapheme', maxLength: 200 }),
      keywordArbitrary
    );
    fc.assert(
      fc.property(fc.array(partArbitrary), toneArbitrary, (parts, tone) => {
        getState().setTone(tone);
        getState().drawForQuery(parts.join(' '));
        expect(new Set(getState().result.draw.textSnapshots).size).toBe(3);
      }),
      RUN_OPTIONS
    );
  });

  test('case and extra spaces do not change the match', () => {
    const { searchIndex } = getState().catalog;
    fc.assert(
      fc.property(fc.array(keywordArbitrary, { maxLength: 3 }), keywords => {
        const typedQuery = ` ${keywords.join('   ').toUpperCase()} `;
        expect(matchSituation(searchIndex, typedQuery).situation?.id).toBe(
          matchSituation(searchIndex, keywords.join(' ')).situation?.id
        );
      }),
      RUN_OPTIONS
    );
  });

  test('a query with a sensitive term never leads to a playful reply', async () => {
    const files = await Promise.all([code, getState().locale.baseLanguage].map(loadBundledContent));
    const termArbitrary = fc.constantFrom(
      ...files.flatMap(file => [...file.sensitiveTerms, ...file.crisisTerms])
    );
    fc.assert(
      fc.property(termArbitrary, toneArbitrary, (term, tone) => {
        const drawnTones = [];
        const recordTones = () => drawnTones.push(...getState().result.draw.toneSnapshots);
        getState().setTone(tone);
        getState().drawForQuery(term);
        recordTones();
        getState().drawForSituation(
          getState().catalog.categories[0].situations[0],
          getState().result.match
        );
        recordTones();
        getState().drawAgain();
        recordTones();
        expect(drawnTones).not.toContain('playful');
      }),
      RUN_OPTIONS
    );
  });

  test('no sensitive situation draws a playful reply', () => {
    getState().setTone('playful');
    const drawnTones = getState()
      .catalog.searchIndex.situations.filter(situation => situation.sensitive)
      .flatMap(situation => {
        getState().drawForSituation(situation);
        return getState().result.draw.toneSnapshots;
      });
    expect(new Set(drawnTones)).toEqual(new Set(['practical']));
  });
});

describe('a sequence of draws from one situation', () => {
  const sequenceArbitrary = fc.record({
    seed: fc.nat(),
    countPerTone: fc.integer({ min: 6, max: 12 }),
    tones: fc.array(toneArbitrary, { maxLength: 30, size: 'max' }),
  });

  function drawSequence({ seed, countPerTone, tones }) {
    const pool = [
      ...buildReplies('a', 'practical', countPerTone),
      ...buildReplies('a', 'playful', countPerTone),
    ];
    const getRandomNumber = createSeededRandom(seed);
    let usage = { previousIds: [], usedIds: [] };
    return tones.map(tone => {
      const selection = selectReplies({
        pool,
        generalPool: [],
        tone,
        localeCode: 'en',
        usage,
        getRandomNumber,
      });
      usage = selection.usage;
      return selection.replies;
    });
  }

  test.each(['practical', 'playful'])('no %s reply repeats before that pool is used up', tone => {
    fc.assert(
      fc.property(sequenceArbitrary, sequence => {
        const replies = drawSequence(sequence)
          .flat()
          .filter(reply => reply.tone === tone);
        for (let start = 0; start < replies.length; start += sequence.countPerTone) {
          const cycle = replies.slice(start, start + sequence.countPerTone);
          expect(new Set(cycle).size).toBe(cycle.length);
        }
      }),
      { ...RUN_OPTIONS, numRuns: 500 }
    );
  });

  test('consecutive draws share no reply', () => {
    fc.assert(
      fc.property(sequenceArbitrary, sequence => {
        const draws = drawSequence(sequence);
        expect(
          draws.flatMap((replies, index) =>
            replies.filter(reply => draws[index - 1]?.includes(reply))
          )
        ).toEqual([]);
      }),
      { ...RUN_OPTIONS, numRuns: 500 }
    );
  });
});
