import { readFileSync, statSync } from 'node:fs';

import type { Range } from '../src/dsp/range';
import { completeTask, type SlicedTask } from '../src/dsp/slicedTask';
import { assertFileSize } from '../src/formats/curveFile';
import { FileFormatError } from '../src/formats/fileProblem';
import { describeFileProblem } from '../src/i18n/calibration/describeFileProblem';
import { createLocale } from '../src/i18n/locale';
import { parseTypedNumber } from '../src/i18n/parseNumber';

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

export function parseNumberOption(option: string, text: string, { min, max }: Range): number {
  const value = parseTypedNumber(text);
  if (value === null || value < min || value > max)
    throw new Error(`--${option} must be a number from ${min} to ${max}; got "${text}"`);
  return value;
}

/** Checks the size of `path`, then parses it. A refusal's message starts with `refusalTitle`. */
export function readCurveOption<Result>(
  path: string,
  parseBytes: (bytes: Uint8Array) => SlicedTask<Result>,
  refusalTitle: string,
): Result {
  try {
    assertFileSize(statSync(path).size);
    return completeTask(parseBytes(readFileSync(path)));
  } catch (error) {
    if (!(error instanceof FileFormatError)) throw error;
    throw new Error(`${refusalTitle}. ${describeFileProblem(createLocale('en'), error.problem)}`);
  }
}
