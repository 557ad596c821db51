import { useState } from 'react';

import { isFulfilled } from '@/src/store/promises';

import { useSetToast } from './useToast';

const DEFAULT_FAILURE_TEXT =
  'That change wasn’t saved. Check that your phone has free space, then try again.';

interface WriteMessages {
  successText?: string;
  failureText?: string;
}

interface WriteTracker {
  isPending: boolean;
  /** Reports the outcome of `write` to the user. Resolves to true on success; never rejects. */
  trackWrite(write: Promise<unknown>, messages?: WriteMessages): Promise<boolean>;
}

export function useWrite(): WriteTracker {
  const setToast = useSetToast();
  const [isPending, setIsPending] = useState(false);

  async function trackWrite(write: Promise<unknown>, messages: WriteMessages = {}) {
    const { successText, failureText = DEFAULT_FAILURE_TEXT } = messages;
    setIsPending(true);
    const hasSucceeded = await isFulfilled(write);
    setIsPending(false);

    if (!hasSucceeded) {
      setToast({ tone: 'error', text: failureText });
      return false;
    }
    setToast(successText ? { tone: 'success', text: successText } : null);
    return true;
  }

  return { isPending, trackWrite };
}
