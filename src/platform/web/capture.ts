import type { AudioEvent, CaptureListener, CaptureSession } from '../audio';
import { PlatformError, type PlatformErrorCode } from '../platformError';
import { getTrackDevice } from './audioDevices';
import {
  CAPTURE_PROCESSOR_NAME,
  CAPTURE_WORKLET_FILE,
  type CaptureMessage,
} from './captureMessage';

const ERROR_CODES: Partial<Record<string, PlatformErrorCode>> = {
  NotAllowedError: 'permissionDenied',
  NotFoundError: 'noInput',
  OverconstrainedError: 'noInput',
  NotReadableError: 'inputBusy',
  AbortError: 'inputBusy',
};

export async function openStream(inputId: string | null): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: {
        deviceId: inputId ? { exact: inputId } : undefined,
        sampleRate: { ideal: 48000 },
        echoCancellation: false,
        noiseSuppression: false,
        autoGainControl: false,
      },
    });
  } catch (error) {
    const code = error instanceof Error ? ERROR_CODES[error.name] : undefined;
    throw code
      ? new PlatformError(code, `getUserMedia failed for inputId=${inputId}: ${error}`)
      : error;
  }
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function connectWorklet(context: AudioContext, stream: MediaStream): Promise<MessagePort> {
  await context.audioWorklet.addModule(`/${CAPTURE_WORKLET_FILE}`);
  const node = new AudioWorkletNode(context, CAPTURE_PROCESSOR_NAME, { numberOfOutputs: 0 });
  context.createMediaStreamSource(stream).connect(node);
  await context.resume();
  return node.port;
}

export async function startCapture(
  inputId: string | null,
  listener: CaptureListener,
  emitEvent: (event: AudioEvent) => void,
): Promise<CaptureSession> {
  const stream = await openStream(inputId);
  const [track] = stream.getAudioTracks();
  const subscriptions = new AbortController();
  const { signal } = subscriptions;
  let context: AudioContext | undefined;

  async function stop(): Promise<void> {
    subscriptions.abort();
    closeStream(stream);
    if (context && context.state !== 'closed') await context.close();
  }

  try {
    // At any other rate than the track's, the browser's resampler takes up to 7 dB off 20 kHz.
    context = new AudioContext({
      sampleRate: track.getSettings().sampleRate,
      latencyHint: 'playback',
    });
    const [port, input] = await Promise.all([
      connectWorklet(context, stream),
      getTrackDevice(track),
    ]);
    const handleMessage = ({ data }: MessageEvent<CaptureMessage>): void => {
      if (data.lostSampleCount > 0) listener.onSamplesLost(data.lostSampleCount);
      listener.onSamples(data.samples);
    };
    const handleStateChange = (): void => {
      if (context?.state !== 'running') emitEvent('interrupted');
    };
    port.addEventListener('message', handleMessage, { signal });
    port.start();
    signal.addEventListener('abort', () => port.close());
    track.addEventListener('ended', () => emitEvent('inputLost'), { signal });
    track.addEventListener('mute', () => emitEvent('inputSilenced'), { signal });
    context.addEventListener('statechange', handleStateChange, { signal });
    return { info: { sampleRateHz: context.sampleRate, source: 'getUserMedia', input }, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
