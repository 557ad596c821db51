import { HOUR_MS } from '@/src/domain/time';
import type { Bedtime } from '@/watch/bedtime';
import type { DeviceState } from '@/watch/hostProtocol';
import type { NightSession } from '@/watch/night/nightSession';
import type { WatchStore } from '@/watch/persistence/watchStore';

import type { Screen } from './buttons';
import { buildEndedScreen } from './endedScreen';
import { buildRehearsalScreen } from './practiceScreens';
import { buildRunningScreen } from './runningScreen';
import { buildStartScreen, NO_PLAN_SCREEN, STARTING_SCREEN } from './startScreen';

/** W3 gives way to W1 by the next evening, even if it was never dismissed. */
const ENDED_SCREEN_TIMEOUT_MS = 8 * HOUR_MS;

export function buildScreen(
  store: WatchStore,
  bedtime: Bedtime,
  session: NightSession | null,
  device: DeviceState,
): Screen {
  const practiceProgress = (session ?? bedtime).getPracticeProgress();
  if (practiceProgress?.kind === 'rehearse') return buildRehearsalScreen(practiceProgress);
  if (session) return buildRunningScreen(session, device);
  if (bedtime.getStartingPlan()) return STARTING_SCREEN;

  const profile = store.getActiveProfile();
  if (!profile) return NO_PLAN_SCREEN;

  const { endedSession } = profile;
  if (
    endedSession &&
    device.wallMs < Math.max(endedSession.endAt, endedSession.wakeAt) + ENDED_SCREEN_TIMEOUT_MS
  ) {
    const isQueued = store
      .getQueuedResults()
      .some((result) => result.session.id === endedSession.id);
    return buildEndedScreen(endedSession, isQueued);
  }
  return buildStartScreen(profile, bedtime, device);
}
