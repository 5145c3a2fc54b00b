import type { FileProblem } from '../../formats/fileProblem';
import type { Locale } from '../locale';

export function describeFileProblem({ t }: Locale, problem: FileProblem): string {
  if ('lineNumber' in problem) {
    return t(`calibration.problem.${problem.cause}`, { lineNumber: problem.lineNumber });
  }
  if (problem.cause === 'tooFewPoints') return t('calibration.problem.tooFewPoints', problem);
  return t(`calibration.problem.${problem.cause}`);
}
