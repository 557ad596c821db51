import {
  type FieldPathByValue,
  type FieldValues,
  get,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { countCharacters, sanitizeInputText } from '@/src/domain/text';
import { useDebouncedFieldText } from '@/src/hooks/useDebouncedFieldText';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column } from './Stack';
import { TextField, type TextFieldProps } from './TextField';

/** The counter appears once the text reaches this fraction of `characterLimit`. */
const COUNTER_THRESHOLD = 0.75;

interface LimitedFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  characterLimit: number;
}

/**
 * A `TextField` bound to a form, with a visible label, a character counter and its error.
 * It uses `register`, because `useController` re-renders on every keystroke.
 */
export function FormTextField<Values extends FieldValues>({
  form,
  name,
  characterLimit,
  ...fieldProps
}: LimitedFieldProps<Values> & Omit<TextFieldProps, 'getText'>) {
  const { control, getValues, register } = form;
  const { errors } = useFormState({ control, name });
  const errorMessage: string | undefined = get(errors, `${name}.message`);
  const { ref: registerInput, onChange } = register(name);

  return (
    <Column gap={6}>
      <AppText variant="overline" color="inkSecondary">
        {fieldProps.label}
      </AppText>

      <TextField
        // The form may focus an invalid field, but must not write to it.
        ref={(input) => registerInput(input && { focus: () => input.focus() })}
        getText={() => getValues(name)}
        onChangeText={(value) => onChange({ target: { name, value } })}
        isInvalid={errorMessage !== undefined}
        {...fieldProps}
      />
      <CharacterCounter form={form} name={name} characterLimit={characterLimit} />
      <FieldError message={errorMessage} />
    </Column>
  );
}

function CharacterCounter<Values extends FieldValues>({
  form,
  name,
  characterLimit,
}: LimitedFieldProps<Values>) {
  const text = useDebouncedFieldText(form, name);
  const characterCount = countCharacters(sanitizeInputText(text));
  if (characterCount < characterLimit * COUNTER_THRESHOLD) return null;

  return (
    <AppText
      variant="badge"
      style={styles.counter}
      color={characterCount > characterLimit ? 'danger' : 'inkSecondary'}
    >
      {characterCount} / {characterLimit}
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end' } });
