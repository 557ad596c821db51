import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { signFormSchema } from '@/src/domain/inputRules';
import { SIGN_NAME_MAX_LENGTH } from '@/src/domain/limits';
import type { DreamSign } from '@/src/domain/records';
import { getSignKey } from '@/src/domain/signNames';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useWrite } from '@/src/hooks/useWrite';
import { navigateBack } from '@/src/navigation/navigateBack';

export function SignSheet({ sign, onClose }: { sign: DreamSign; onClose(): void }) {
  const signs = useAppState((state) => state.signs);
  const { renameSign, deleteSign } = useAppActions();
  const { trackWrite, isPending } = useWrite();
  const form = useForm({
    resolver: zodResolver(signFormSchema),
    defaultValues: { name: sign.name },
    mode: 'onChange',
  });
  const { control, handleSubmit } = form;
  const typedName = useWatch({ control, name: 'name' });
  const mergeTarget = signs.find(
    ({ id, name }) => id !== sign.id && getSignKey(name) === getSignKey(typedName),
  );

  const handleSave = handleSubmit(async ({ name }) => {
    const successText = mergeTarget && `Merged into “${mergeTarget.name}”`;
    if (!(await trackWrite(renameSign(sign.id, name), { successText }))) return;
    if (mergeTarget) navigateBack();
    else onClose();
  });

  return (
    <FormSheet
      title="Edit dream sign"
      isDirty={typedName !== sign.name}
      saveLabel={mergeTarget ? 'Merge signs' : 'Save name'}
      isSaving={isPending}
      onSave={handleSave}
      onClose={onClose}
      deletion={{
        label: 'Delete sign',
        message: `“${sign.name}” is removed from every dream. The dreams themselves are kept.`,
        onDelete: () => deleteSign(sign.id).then(navigateBack),
      }}
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        characterLimit={SIGN_NAME_MAX_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <AppText variant="note" color="inkSecondary">
        {mergeTarget
          ? `You already have “${mergeTarget.name}”. Merging gives it all the dreams of “${sign.name}”, and can’t be undone.`
          : 'To merge this sign into another, type the other’s name.'}
      </AppText>
    </FormSheet>
  );
}
