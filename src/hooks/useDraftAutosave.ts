import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

import { areDraftsEqual, convertFormToDraft } from '@/src/domain/entryDrafts';
import type { EntryFormValues } from '@/src/domain/inputRules';
import type { EntryDraft } from '@/src/domain/records';
import { subscribeToAppState } from '@/src/services/appForeground';
import { isFulfilled } from '@/src/store/promises';

import { useAppActions } from './useAppStore';

/** The write runs in the task after the keystroke. A longer delay would put text at risk in a crash. */
const AUTOSAVE_DELAY_MS = 0;

/** Stores every change of the form as a draft, and removes the draft when the form equals `baseline`. */
export function useDraftAutosave(
  { getValues, subscribe: subscribeToForm }: UseFormReturn<EntryFormValues>,
  baseline: EntryDraft,
): { hasAutosaveFailed: boolean } {
  const { saveDraft, discardDraft } = useAppActions();
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);

  async function storeDraft(values: EntryFormValues) {
    const draft = convertFormToDraft(values);
    const write = areDraftsEqual(draft, baseline) ? discardDraft(baseline.id) : saveDraft(draft);
    const isStored = await isFulfilled(write);
    setHasAutosaveFailed(!isStored);
  }

  // `flushOnExit` runs a pending write when the editor unmounts.
  const scheduleWrite = useDebouncedCallback(storeDraft, AUTOSAVE_DELAY_MS, { flushOnExit: true });

  useEffect(
    () =>
      subscribeToForm({
        formState: { values: true },
        callback: ({ values }) => void scheduleWrite(values),
      }),
    [subscribeToForm, scheduleWrite],
  );

  useEffect(
    () =>
      subscribeToAppState(() => {
        // The user may have left the app to free storage space.
        if (hasAutosaveFailed) void scheduleWrite(getValues());
        // Timers may not fire again once the app has left the foreground.
        void scheduleWrite.flush();
      }),
    [getValues, hasAutosaveFailed, scheduleWrite],
  );

  return { hasAutosaveFailed };
}
