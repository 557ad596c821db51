import type { DeviceState } from './hostProtocol';

export function isPermissionDenied(device: DeviceState): boolean {
  return device.heartRatePermission === 'denied' || device.motionPermission === 'denied';
}
