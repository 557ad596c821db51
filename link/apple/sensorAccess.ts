import type { WatchLinkModule } from '@/modules/watch-link';
import type { Services } from '@/src/services/types';

/** Shows the HealthKit and Motion & Fitness prompts. `nativeModule` is null on Android. */
export async function requestSensorAccess(
  nativeModule: WatchLinkModule | null,
): ReturnType<Services['requestSensorAccess']> {
  const wasRequested = await nativeModule?.requestSensorAccess();
  return wasRequested ? 'requested' : 'unsupported';
}
