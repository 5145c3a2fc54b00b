import type { Advice } from '../tuning/advice/advice';

/**
 * The advice in the syntax of Equalizer APO, whose filter lines are those of REW. `Preamp` carries
 * the channel gain. Without a `channel`, the text applies to all channels.
 */
export function formatEqualizerText(
  { filters, channelGainDb }: Advice,
  channel?: 'L' | 'R',
): string {
  const filterLines = filters.map(
    ({ frequencyHz, gainDb, q }, index) =>
      `Filter ${index + 1}: ON PK Fc ${frequencyHz} Hz Gain ${gainDb.toFixed(1)} dB Q ${q.toFixed(2)}`,
  );
  const channelLines = channel ? [`Channel: ${channel}`] : [];
  return [...channelLines, `Preamp: ${channelGainDb.toFixed(1)} dB`, ...filterLines].join('\n');
}
