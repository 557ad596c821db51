import { startTransition } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { countCharacters, sanitizeInputText } from '@/src/domain/text';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column } from './Stack';
import { TextField, type TextFieldProps } from './TextField';

/** The counter appears once the text reaches this fraction of `characterLimit`. */
const COUNTER_THRESHOLD = 0.75;

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'text'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  characterLimit: number;
}

/** A `TextField` bound to a form, with a visible label, a character counter and its error. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  characterLimit,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const characterCount = countCharacters(sanitizeInputText(value));

  return (
    <Column gap={6}>
      <AppText variant="overline" color="inkSecondary">
        {fieldProps.label}
      </AppText>

      <TextField
        ref={ref}
        text={value}
        // The form's value changes at once; the renders that depend on it do not delay the keystroke.
        onChangeText={(text) => startTransition(() => void onChange(text))}
        isInvalid={error !== undefined}
        {...fieldProps}
      />
      {characterCount >= characterLimit * COUNTER_THRESHOLD && (
        <AppText
          variant="badge"
          style={styles.counter}
          color={characterCount > characterLimit ? 'danger' : 'inkSecondary'}
        >
          {characterCount} / {characterLimit}
        </AppText>
      )}
      <FieldError message={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end' } });
