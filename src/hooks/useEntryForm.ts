import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { convertDraftToForm } from '@/src/domain/entryDrafts';
import { createEntryFormSchema } from '@/src/domain/inputRules';
import type { EntryDraft } from '@/src/domain/records';

import { useAppStore } from './useAppStore';
import { useToday } from './useClock';
import { useDraftAutosave } from './useDraftAutosave';

/** The editor's autosaved form. It starts from the stored draft of `baseline`, if there is one. */
export function useEntryForm(baseline: EntryDraft) {
  const store = useAppStore();
  const today = useToday();
  // Read once: a subscription would re-render the editor after each autosave.
  const [restoredDraft] = useState(() =>
    store.state.getState().drafts.find(({ id }) => id === baseline.id),
  );
  const form = useForm({
    resolver: zodResolver(createEntryFormSchema(today, baseline.date)),
    defaultValues: convertDraftToForm(restoredDraft ?? baseline),
  });
  const { hasAutosaveFailed } = useDraftAutosave(form, baseline);

  return { form, isDraftRestored: restoredDraft !== undefined, hasAutosaveFailed };
}
