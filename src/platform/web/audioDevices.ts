import type { AudioDevice, DeviceKind } from '../audio';

/** Chromium lists the system's default devices a second time under these ids. */
const ALIAS_IDS = ['default', 'communications'];

/** A browser does not report the transport, so it is inferred from the label. */
function inferKind(label: string): DeviceKind {
  if (/bluetooth|hands-free|airpods/i.test(label)) return 'bluetooth';
  if (/usb|\([0-9a-f]{4}:[0-9a-f]{4}\)/i.test(label)) return 'usb';
  return /built-in|internal/i.test(label) ? 'builtIn' : 'other';
}

function createDevice(id: string, label: string): AudioDevice {
  return { id, name: label, kind: inferKind(label) };
}

/** The device behind an alias, so that one microphone always has the same name. */
function resolveAlias(info: MediaDeviceInfo, infos: MediaDeviceInfo[]): MediaDeviceInfo {
  if (!ALIAS_IDS.includes(info.deviceId)) return info;
  const candidates = infos.filter(
    (other) => other.groupId === info.groupId && !ALIAS_IDS.includes(other.deviceId),
  );
  return candidates.find((other) => info.label.endsWith(other.label)) ?? candidates[0] ?? info;
}

async function listDeviceInfos(kind: MediaDeviceKind): Promise<MediaDeviceInfo[]> {
  return (await navigator.mediaDevices.enumerateDevices()).filter((info) => info.kind === kind);
}

/** The system's default comes first. */
export async function listDevices(kind: 'audioinput' | 'audiooutput'): Promise<AudioDevice[]> {
  const infos = await listDeviceInfos(kind);
  const uniqueInfos = new Set(infos.map((info) => resolveAlias(info, infos)));
  return [...uniqueInfos].map((info) => createDevice(info.deviceId, info.label));
}

export async function getTrackDevice(track: MediaStreamTrack): Promise<AudioDevice> {
  const { deviceId = '' } = track.getSettings();
  const infos = await listDeviceInfos('audioinput');
  const info = infos.find((candidate) => candidate.deviceId === deviceId);
  if (!info) return createDevice(deviceId, track.label);
  const resolved = resolveAlias(info, infos);
  return createDevice(resolved.deviceId, resolved.label);
}
