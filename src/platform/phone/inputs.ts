import type { AudioIoModule } from '../../../modules/audio-io/types';
import { isSameDevice, type AudioDevice, type DeviceKind } from '../audio';

/** A connected microphone is the default, because people connect one in order to use it. */
const KINDS_BY_PREFERENCE: DeviceKind[] = ['usb', 'wired', 'builtIn'];

/** Settings and calibrations identify an input by name and kind, so duplicates get a number. */
function numberDuplicate(input: AudioDevice, index: number, inputs: AudioDevice[]): AudioDevice {
  const earlierCount = inputs.slice(0, index).filter((other) => isSameDevice(other, input)).length;
  return earlierCount === 0 ? input : { ...input, name: `${input.name} (${earlierCount + 1})` };
}

export async function listInputs(audioIo: AudioIoModule): Promise<AudioDevice[]> {
  const inputs = (await audioIo.listInputs()).map(numberDuplicate);
  return KINDS_BY_PREFERENCE.flatMap((kind) => inputs.filter((input) => input.kind === kind));
}
