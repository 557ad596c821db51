import { Mutex } from 'async-mutex';
import * as z from 'zod';

import { idSchema, sessionPlanSchema } from '@/src/domain/records';
import { timestampSchema } from '@/src/domain/time';
import type { KeyValueStore } from '@/src/services/types';
import { assertSupportedFormat } from '@/src/storage/keys';
import { runningNightSchema } from '@/watch/messages';
import { parseJson } from '@/watch/persistence/parseJson';

export const LINK_STATE_KEY = 'dreamwick/link';

const linkStateSchema = z.object({
  /** The newest plan. */
  delivery: z
    .object({ plan: sessionPlanSchema, queuedAt: timestampSchema, isAcknowledged: z.boolean() })
    .nullable(),
  /** Whether a watch may hold data of the current installation. */
  hasSentPlan: z.boolean(),
  pendingEraseIds: z.array(idSchema),
  isPermissionMissing: z.boolean(),
  runningNight: runningNightSchema,
  lastMessageAt: timestampSchema.nullable(),
});
export type LinkState = z.infer<typeof linkStateSchema>;

const EMPTY_STATE: LinkState = {
  delivery: null,
  hasSentPlan: false,
  pendingEraseIds: [],
  isPermissionMissing: false,
  runningNight: null,
  lastMessageAt: null,
};

/** Replaces an unreadable state. The watch's reply to the next plan lists the installations it holds. */
const RECOVERY_STATE: LinkState = { ...EMPTY_STATE, hasSentPlan: true };

export interface LinkStateStore {
  readState(): Promise<LinkState>;
  /** Saves the result of `update` and returns it. If the write fails, the state is unchanged. */
  updateState(update: (state: LinkState) => LinkState): Promise<LinkState>;
}

function decodeState(text: string | null): LinkState {
  if (text === null) return EMPTY_STATE;
  return parseJson(text, linkStateSchema) ?? RECOVERY_STATE;
}

/** Without a plan only the pending erase ids are stored, and without those nothing is. */
function encodeState(state: LinkState): string | null {
  const { delivery, hasSentPlan, pendingEraseIds } = state;
  if (delivery || hasSentPlan) return JSON.stringify(state);
  return pendingEraseIds.length > 0 ? JSON.stringify({ ...EMPTY_STATE, pendingEraseIds }) : null;
}

export function createLinkStateStore(keyValueStore: KeyValueStore): LinkStateStore {
  const mutex = new Mutex();
  let cachedState: LinkState | null = null;
  /** After a failed read, the stored value is kept until an erase replaces it. */
  let isMemoryOnly = false;

  async function loadState(): Promise<LinkState> {
    if (cachedState) return cachedState;
    assertSupportedFormat(await keyValueStore.getAllKeys());
    try {
      cachedState = decodeState(await keyValueStore.getItem(LINK_STATE_KEY));
    } catch {
      cachedState = RECOVERY_STATE;
      isMemoryOnly = true;
    }
    return cachedState;
  }

  async function writeText(text: string | null): Promise<void> {
    if (text === null) await keyValueStore.removeItem(LINK_STATE_KEY);
    else await keyValueStore.setItem(LINK_STATE_KEY, text);
  }

  return {
    readState: () => mutex.runExclusive(loadState),
    updateState: (update) =>
      mutex.runExclusive(async () => {
        const previousState = await loadState();
        const nextState = update(previousState);
        const text = encodeState(nextState);
        if (nextState.pendingEraseIds.length > 0) isMemoryOnly = false;
        if (!isMemoryOnly && text !== encodeState(previousState)) await writeText(text);
        cachedState = nextState;
        return nextState;
      }),
  };
}
