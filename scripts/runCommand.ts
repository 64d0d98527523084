/** Runs a script's `main`, prints the errors that it returns or throws, and sets the exit code. */
export async function runCommand(main: () => string[] | Promise<string[]>): Promise<void> {
  let errors: string[];
  try {
    errors = await main();
  } catch (error) {
    errors = [error instanceof Error ? error.message : String(error)];
  }
  errors.forEach(message => console.error(message));
  process.exitCode = errors.length > 0 ? 1 : 0;
}
