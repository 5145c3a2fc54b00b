import {
  createTargetTrace,
  createTuningTrace,
  TUNING_COLORS,
} from '../../render/tuning/tuningScene';
import type { PlotTrace } from '../../render/scene';
import type { TuningChannel } from '../../storage/tuningJobFormat';
import { predictLevels } from '../../tuning/advice/advice';
import { resampleLevels, SIXTHS } from '../../tuning/bandLevels';
import type { SettingsStore } from '../settingsStore';
import type { TargetStore } from './targetStore';

type CurveName = 'before' | 'after' | 'predicted';

/**
 * Those of `curveNames` that `channel` has, then the target. All share one scale and one set of
 * bands, since thirds read 3 dB above sixths.
 */
export function createChannelTraces(
  { target, settings }: { target: TargetStore; settings: SettingsStore },
  channel: TuningChannel,
  curveNames: readonly CurveName[],
): PlotTrace[] {
  const { t } = settings.locale;
  const before = channel.before && target.getRecordLevels(channel.before);
  const after = channel.after && target.getRecordLevels(channel.after);
  const advice = curveNames.includes('predicted') ? channel.advice : null;
  const levelsByName = {
    before,
    after,
    predicted: before && advice && predictLevels(before, advice),
  };
  const bands = (before ?? after)?.bands ?? SIXTHS;
  const traces = curveNames.flatMap((id) => {
    const levels = levelsByName[id];
    const item = {
      id,
      label: t(`tune.curves.${id}`),
      color: TUNING_COLORS[id],
      style: 'line',
    } as const;
    return levels ? [createTuningTrace(item, resampleLevels(levels, bands))] : [];
  });
  return [...traces, createTargetTrace(t('tune.steps.target'), target.getLevels(bands))];
}
