import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { areDraftsEqual, convertFormToDraft } from '@/src/domain/entryDrafts';
import { createEntryFormSchema, type EntryFormValues } from '@/src/domain/inputRules';
import type { EntryDraft } from '@/src/domain/records';
import { isFulfilled } from '@/src/store/promises';

import { useAppActions } from './useAppStore';
import { useToday } from './useClock';

/** The editor's form. Every change is stored as a draft at once, until the form equals `baseline` again. */
export function useEntryForm(baseline: EntryDraft, draft: EntryDraft | undefined) {
  const { saveDraft, discardDraft } = useAppActions();
  const today = useToday();
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(createEntryFormSchema(today, baseline.date)),
    defaultValues: { ...(draft ?? baseline), pendingSignName: '' },
  });

  const storeDraft = useEffectEvent(async (values: EntryFormValues) => {
    const currentDraft = convertFormToDraft(values);
    const write = areDraftsEqual(currentDraft, baseline)
      ? discardDraft(baseline.id)
      : saveDraft(currentDraft);
    const isStored = await isFulfilled(write);
    setHasAutosaveFailed(!isStored);
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Any delay here, even one timer, could lose the last keystroke when the app is closed.
        callback: ({ values }) => void storeDraft(values),
      }),
    [subscribe],
  );

  return { control, handleSubmit, hasAutosaveFailed };
}
