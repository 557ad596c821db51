import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { convertFormToDraft } from '@/src/domain/entryDrafts';
import { BODY_MAX_LENGTH, TITLE_MAX_LENGTH } from '@/src/domain/limits';
import type { EntryDraft } from '@/src/domain/records';
import { useAppActions } from '@/src/hooks/useAppStore';
import { useEntryForm } from '@/src/hooks/useEntryForm';
import { useWrite } from '@/src/hooks/useWrite';
import { navigateBack } from '@/src/navigation/navigateBack';

import { DetailFields, LucidField } from './DetailFields';
import { LinkedNightSection } from './LinkedNightSection';
import { SignsField } from './SignsField';

const SAVE_MESSAGES = {
  successText: 'Dream saved',
  failureText:
    'Your dream wasn’t saved, but your text is still here. Free some space on your phone, then try again.',
};

interface EditorScreenProps {
  /** The saved entry, or an empty draft for a new one. */
  baseline: EntryDraft;
  /** Unsaved changes to resume. Read on mount only. */
  draft: EntryDraft | undefined;
  isNew: boolean;
  /** Set when that session's report opened this editor. */
  fromSessionId: string | undefined;
}

export function EditorScreen({ baseline, draft, isNew, fromSessionId }: EditorScreenProps) {
  const { saveEntry, deleteEntry, discardDraft } = useAppActions();
  const { trackWrite, isPending } = useWrite();
  const [restoredDraft] = useState(draft);
  const { control, handleSubmit, hasAutosaveFailed } = useEntryForm(baseline, restoredDraft);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);

  const handleSave = handleSubmit(async (values) => {
    if (await trackWrite(saveEntry(convertFormToDraft(values)), SAVE_MESSAGES)) navigateBack();
  });

  const header = (
    <BackHeader
      title={isNew ? 'New dream' : 'Dream'}
      accessory={
        <IconButton
          icon="trash-outline"
          label={isNew ? 'Discard dream' : 'Delete dream'}
          onPress={() => setConfirmation(isNew ? 'discard' : 'delete')}
        />
      }
    />
  );
  const footer = (
    <>
      {hasAutosaveFailed && (
        <FieldError message="Your draft can’t be kept right now. Save before you leave." />
      )}
      <Button label="Save dream" onPress={handleSave} isDisabled={isPending} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {restoredDraft && !isNew && (
        <Notice
          icon="time-outline"
          title="Unsaved changes restored"
          message="Save to keep them in your journal."
          action={{ label: 'Discard changes', onPress: () => setConfirmation('discard') }}
        />
      )}
      <Column gap={18}>
        <FormTextField
          control={control}
          name="body"
          label="What happened?"
          placeholder="Start anywhere. Type, or dictate with your keyboard’s microphone."
          characterLimit={BODY_MAX_LENGTH}
          autoFocus={isNew}
          multiline
          scrollEnabled={false}
          style={styles.body}
        />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Optional"
          characterLimit={TITLE_MAX_LENGTH}
          returnKeyType="done"
        />
        <LucidField control={control} />
        <SignsField control={control} />
        <DetailFields control={control} />
      </Column>
      <LinkedNightSection control={control} fromSessionId={fromSessionId} />
      {confirmation === 'discard' && (
        <DiscardSheet
          onDiscard={() => discardDraft(baseline.id).then(navigateBack)}
          onKeep={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'delete' && (
        <ConfirmSheet
          title="Delete this dream?"
          message="There’s no other copy, so this can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteEntry(baseline.id).then(navigateBack)}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 168, lineHeight: 24 } });
