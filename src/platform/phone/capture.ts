import type { AudioIoModule, NativeErrorCode } from '../../../modules/audio-io/types';
import type { CaptureListener, CaptureSession } from '../audio';
import { PlatformError, type PlatformErrorCode } from '../platformError';
import { listInputs } from './inputs';
import { PacketReader } from './packetReader';

/** Bounds the work per event, so that the backlog after a stall does not block touches. */
const MAX_HOPS_PER_READ = 4;

const ERROR_CODES: Record<NativeErrorCode, PlatformErrorCode> = {
  ERR_NO_INPUT: 'noInput',
  ERR_AUDIO_BUSY: 'inputBusy',
};

function rethrowCaptureError(error: Error & { code: NativeErrorCode }): never {
  const code = ERROR_CODES[error.code];
  throw code ? new PlatformError(code, error.message) : error;
}

/** Asks after a denial too: the system answers at once if it will not prompt again. */
async function requirePermission(audioIo: AudioIoModule): Promise<void> {
  if ((await audioIo.getPermission()) === 'granted') return;
  if ((await audioIo.requestPermission()) === 'granted') return;
  throw new PlatformError('permissionDenied', 'the microphone permission is denied');
}

export async function startCapture(
  audioIo: AudioIoModule,
  inputId: string | null,
  listener: CaptureListener,
): Promise<CaptureSession> {
  await requirePermission(audioIo);
  const inputs = await listInputs(audioIo);
  const requestedId = inputId ?? inputs.at(0)?.id;
  if (requestedId === undefined) throw new PlatformError('noInput', 'no input is connected');
  const info = await audioIo.startCapture(requestedId).catch(rethrowCaptureError);

  // Events drive the reads, because Android suspends timers under a share sheet or a dialog.
  const reader = new PacketReader(info.sampleRateHz, listener);
  const subscription = audioIo.addListener('onCaptureData', () => {
    reader.readPacket(audioIo.readCapture(MAX_HOPS_PER_READ * reader.hopSize));
  });
  // An event may have preceded the subscription, and only a read enables the next one.
  audioIo.readCapture(0);

  let stopResult: Promise<void> | null = null;
  return {
    info: { ...info, input: inputs.find(({ id }) => id === info.input.id) ?? info.input },
    stop() {
      reader.close();
      subscription.remove();
      // A repeated call must not stop a later session.
      stopResult ??= audioIo.stopCapture();
      return stopResult;
    },
  };
}
