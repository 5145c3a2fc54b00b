/** Why a curve or calibration file is refused. Line numbers start at 1. */
export type FileProblem =
  | { cause: 'tooLarge' | 'notText' | 'markup' | 'readFailed' | 'equalizerList' | 'noAudioBand' }
  | { cause: 'tooFewPoints'; pointCount: number; minPointCount: number }
  | {
      cause:
        | 'malformedRow'
        | 'ambiguousComma'
        | 'ambiguousGrouping'
        | 'notAscending'
        | 'levelOutOfRange'
        | 'levelNotInDb';
      lineNumber: number;
    };

export class FileFormatError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`invalid curve file: ${JSON.stringify(problem)}`);
    this.name = 'FileFormatError';
    this.problem = problem;
  }
}
