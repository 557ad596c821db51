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
import { useLeaveGuard } from '@/src/hooks/useScreenLifecycle';
import { useSetToast } from '@/src/hooks/useToast';
import { navigateBack } from '@/src/navigation/navigateBack';
import { isFulfilled } from '@/src/store/promises';

import { DetailFields, LucidField } from './DetailFields';
import { LinkedNightSection } from './LinkedNightSection';
import { SignsField } from './SignsField';

const SAVE_FAILURE_TEXT = 'Your dream wasn’t saved. Free some space, then try again.';
const AUTOSAVE_FAILURE_TEXT = 'Your draft can’t be kept right now. Save before you leave.';

interface EditorScreenProps {
  /** The saved entry, or an empty draft for a new one. A stored draft with its id is resumed. */
  baseline: EntryDraft;
  isNew: boolean;
  /** Set when that session's report opened this editor. */
  fromSessionId: string | undefined;
}

export function EditorScreen({ baseline, isNew, fromSessionId }: EditorScreenProps) {
  const { saveEntry, deleteEntry, discardDraft } = useAppActions();
  const setToast = useSetToast();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const { form, isDraftRestored, hasAutosaveFailed } = useEntryForm(baseline);
  const { control, handleSubmit } = form;
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);

  const { isLeaveBlocked, leaveScreen, stayOnScreen } = useLeaveGuard(hasAutosaveFailed);

  const handleSave = handleSubmit(async (values) => {
    setSaveStatus('saving');
    const isSaved = await isFulfilled(saveEntry(convertFormToDraft(values)));
    if (!isSaved) {
      // Shown in the footer, because a toast would cover the text.
      setSaveStatus('failed');
      return;
    }
    setToast({ tone: 'success', text: 'Dream saved' });
    leaveScreen();
  });

  const newTitle = isDraftRestored ? 'Unfinished dream' : 'New dream';
  const header = (
    <BackHeader
      title={isNew ? newTitle : 'Dream'}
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
      {saveStatus === 'failed' && <FieldError message={SAVE_FAILURE_TEXT} />}
      {saveStatus === 'idle' && hasAutosaveFailed && <FieldError message={AUTOSAVE_FAILURE_TEXT} />}
      <Button label="Save dream" onPress={handleSave} isDisabled={saveStatus === 'saving'} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {isDraftRestored && !isNew && (
        <Notice
          icon="time-outline"
          title="Unsaved changes restored"
          message="Save to keep them in your journal."
          action={{ label: 'Discard changes', onPress: () => setConfirmation('discard') }}
        />
      )}
      <Column gap={18}>
        <FormTextField
          form={form}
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
          form={form}
          name="title"
          label="Title"
          placeholder="Optional"
          characterLimit={TITLE_MAX_LENGTH}
          returnKeyType="done"
        />
        <LucidField control={control} />
        <SignsField form={form} />
        <DetailFields control={control} />
      </Column>
      <LinkedNightSection control={control} fromSessionId={fromSessionId} />
      {isLeaveBlocked && <DiscardSheet onDiscard={leaveScreen} onKeep={stayOnScreen} />}
      {confirmation === 'discard' && (
        <DiscardSheet
          onDiscard={() => discardDraft(baseline.id).then(leaveScreen)}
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
