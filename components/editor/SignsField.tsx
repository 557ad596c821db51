import { memo, useRef } from 'react';
import { type Control, useController, type UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { toggleItem } from '@/src/domain/collections';
import { addSignName } from '@/src/domain/entryDrafts';
import { type EntryFormValues, optionalSignNameSchema } from '@/src/domain/inputRules';
import { findSignsInText } from '@/src/domain/journalSearch';
import { suggestSignNames } from '@/src/domain/signSuggestions';
import { useAppState } from '@/src/hooks/useAppStore';
import { useDebouncedFieldText } from '@/src/hooks/useDebouncedFieldText';
import { useRankedSigns } from '@/src/hooks/useRankedSigns';

/** Searches the dream's text for signs, and re-renders the picker only when the matches change. */
export function SignsField({ form }: { form: UseFormReturn<EntryFormValues> }) {
  const signs = useAppState((state) => state.signs);
  const title = useDebouncedFieldText(form, 'title');
  const body = useDebouncedFieldText(form, 'body');
  const signIdsInText = findSignsInText(signs, `${title}\n${body}`).map(({ id }) => id);
  return <MemoizedSignPicker control={form.control} signIdsInText={signIdsInText} />;
}

interface SignPickerProps {
  control: Control<EntryFormValues>;
  signIdsInText: readonly string[];
}

function SignPicker({ control, signIdsInText }: SignPickerProps) {
  const inputRef = useRef<TextInput>(null);
  const rankedSigns = useRankedSigns();
  const {
    field: { value: signNames, onChange: setSignNames },
  } = useController({ control, name: 'signNames' });
  const {
    field: { value: query, onChange: setQuery, ref: registerInput },
  } = useController({ control, name: 'pendingSignName' });

  const { mentionedNames, otherNames } = suggestSignNames(rankedSigns, {
    signNames,
    signIdsInText,
    query,
  });
  const errorMessage = optionalSignNameSchema.safeParse(query).error?.issues[0].message;
  const toggleSign = (name: string) => setSignNames(toggleItem(signNames, name));

  function addSignAndClearQuery(name: string) {
    setSignNames(addSignName(signNames, name));
    setQuery('');
    inputRef.current?.clear();
  }

  function handleSubmit() {
    if (!errorMessage) addSignAndClearQuery(query);
  }

  return (
    <Column gap={6}>
      <AppText variant="overline" color="inkSecondary">
        Dream signs
      </AppText>
      <AppText variant="note" color="inkSecondary">
        People, places or oddities that keep turning up.
      </AppText>
      <Row gap={4}>
        <Column isFlexible>
          <TextField
            ref={(input) => {
              inputRef.current = input;
              registerInput(input);
            }}
            label="Find or add a sign"
            placeholder="Find or add"
            autoCapitalize="none"
            returnKeyType="done"
            submitBehavior="submit"
            isInvalid={errorMessage !== undefined}
            getText={() => query}
            onChangeText={setQuery}
            onSubmitEditing={handleSubmit}
          />
        </Column>
        <IconButton
          icon="add"
          label="Add sign"
          onPress={handleSubmit}
          isDisabled={query.trim() === ''}
        />
      </Row>
      <FieldError message={errorMessage} />
      <SignPills label="In this dream" names={signNames} isSelected onPress={toggleSign} />
      <SignPills
        label="Found in your text"
        names={mentionedNames}
        isSelected={false}
        onPress={toggleSign}
      />
      <SignPills
        label="Your other signs"
        names={otherNames}
        isSelected={false}
        onPress={addSignAndClearQuery}
      />
    </Column>
  );
}

const MemoizedSignPicker = memo(
  SignPicker,
  (previous, next) =>
    previous.control === next.control && shallow(previous.signIdsInText, next.signIdsInText),
);

interface SignPillsProps {
  label: string;
  names: readonly string[];
  isSelected: boolean;
  onPress(name: string): void;
}

function SignPills({ label, names, isSelected, onPress }: SignPillsProps) {
  if (names.length === 0) return null;
  return (
    <Column role="group" aria-label={label} gap={0}>
      <AppText variant="caption" color="inkSecondary">
        {label}
      </AppText>
      <Row gap={6} isWrapping>
        {names.map((name) => (
          <ChoicePill
            key={name}
            role="checkbox"
            label={name}
            icon={isSelected ? 'checkmark' : 'add'}
            isSelected={isSelected}
            onPress={() => onPress(name)}
          />
        ))}
      </Row>
    </Column>
  );
}
