import { TUNING_SIDES, type TuningJob } from '../../storage/tuningJobFormat';

export type JobPosition = Pick<TuningJob, 'step' | 'side' | 'stage'>;

/**
 * Where the job continues. The usual order is: measure left and right, target, compare, advice for
 * each side, measure each side again, compare, report.
 */
export function findNextPosition({ step, side, stage, channels }: TuningJob): JobPosition {
  const position = { step, side, stage };
  const measuredSides = TUNING_SIDES.filter((name) => channels[name].before);
  const sideWithoutAdvice = measuredSides.find((name) => !channels[name].advice);
  const sideWithoutAfter = measuredSides.find((name) => !channels[name].after);
  const afterPosition: JobPosition | undefined = sideWithoutAfter && {
    step: 'measure',
    side: sideWithoutAfter,
    stage: 'after',
  };

  switch (step) {
    case 'measure': {
      if (stage === 'after') return afterPosition ?? { ...position, step: 'compare' };
      const otherSide = side === 'left' ? 'right' : 'left';
      const isComplete = side === 'both' || channels[otherSide].before;
      return isComplete ? { ...position, step: 'target' } : { ...position, side: otherSide };
    }
    case 'target':
      return { ...position, step: 'compare' };
    case 'compare':
      return TUNING_SIDES.some((name) => channels[name].after)
        ? { ...position, step: 'report' }
        : { ...position, step: 'advice', side: sideWithoutAdvice ?? side };
    case 'advice':
      if (!channels[side].before) return { step: 'measure', side, stage: 'before' };
      if (sideWithoutAdvice) return { ...position, side: sideWithoutAdvice };
      return afterPosition ?? { ...position, step: 'report' };
    case 'report':
      return { ...position, step: 'measure' };
  }
}
