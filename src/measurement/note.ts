import type { Note } from './readings';

const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
/** The lowest frequency that is displayed as 20.0 Hz. */
const MIN_NOTE_HZ = 19.95;

/** The nearest equal-tempered note with A4 = 440 Hz, or null below 20 Hz. */
export function getNote(frequencyHz: number): Note | null {
  if (frequencyHz < MIN_NOTE_HZ) return null;
  const pitch = 69 + 12 * Math.log2(frequencyHz / 440);
  const midiNumber = Math.round(pitch);
  return {
    name: `${PITCH_CLASSES[midiNumber % 12]}${Math.floor(midiNumber / 12) - 1}`,
    cents: Math.round(100 * pitch) - 100 * midiNumber,
  };
}
