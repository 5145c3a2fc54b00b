/** Prints the text that `main` returns. An error becomes one line on stderr and exit code 1. */
export async function runCommand(
  name: string,
  main: () => string | Promise<string>,
): Promise<void> {
  try {
    console.log(await main());
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`${name}: ${message.replace(/\s*\n\s*/g, ' ')}`);
    process.exitCode = 1;
  }
}

export function parseChoice<Choice extends string | number>(
  option: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(
    (candidate) => String(candidate).toLowerCase() === text.toLowerCase(),
  );
  if (choice === undefined)
    throw new Error(`--${option} must be one of ${choices.join(', ')}; got "${text}"`);
  return choice;
}
