import { startTransition, useEffect, useState } from 'react';
import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

const DEBOUNCE_MS = 200;
/** The longest that the result lags behind continuous typing. */
const MAX_WAIT_MS = 600;

/** A text field's value for display. Unlike `useWatch`, it does not re-render on every keystroke. */
export function useDebouncedFieldText<Values extends FieldValues>(
  { getValues, subscribe }: UseFormReturn<Values>,
  name: FieldPathByValue<Values, string>,
): string {
  const [text, setText] = useState<string>(() => getValues(name));
  const scheduleUpdate = useDebouncedCallback(
    () => startTransition(() => setText(getValues(name))),
    DEBOUNCE_MS,
    { maxWait: MAX_WAIT_MS },
  );

  useEffect(
    () => subscribe({ name, formState: { values: true }, callback: () => scheduleUpdate() }),
    [subscribe, name, scheduleUpdate],
  );

  return text;
}
