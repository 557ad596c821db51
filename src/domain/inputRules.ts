import * as z from 'zod';

import {
  BODY_MAX_LENGTH,
  INTENTION_MAX_LENGTH,
  SIGN_NAME_MAX_LENGTH,
  TITLE_MAX_LENGTH,
} from './limits';
import { formatCount } from './quantities';
import { entryDraftSchema } from './records';
import { normalizeSignName } from './signNames';
import { countCharacters, sanitizeInputText } from './text';
import type { CalendarDate } from './time';

// Validation of typed input. The messages are shown to the user beside the field.

export function createTextSchema(maxLength: number, normalizeText = sanitizeInputText) {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const excessCount = countCharacters(text) - maxLength;
      if (excessCount > 0)
        context.addIssue(`That’s ${formatCount(excessCount, 'character')} too long.`);
    });
}

export const intentionFormSchema = z.object({
  intention: createTextSchema(INTENTION_MAX_LENGTH).min(1, 'Write a sentence to fall asleep with.'),
});

export const optionalSignNameSchema = createTextSchema(SIGN_NAME_MAX_LENGTH, normalizeSignName);

export const signFormSchema = z.object({
  name: optionalSignNameSchema.min(1, 'Give the dream sign a name.'),
});

/** `savedDate` stays valid even if it is after `today`, as it can be after a flight west. */
export function createEntryFormSchema(today: CalendarDate, savedDate: CalendarDate) {
  return entryDraftSchema
    .extend({
      title: createTextSchema(TITLE_MAX_LENGTH),
      body: createTextSchema(BODY_MAX_LENGTH),
      /** A sign that was typed but not yet added. Saving adds it. */
      pendingSignName: optionalSignNameSchema,
    })
    .refine(({ title, body }) => title !== '' || body !== '', {
      path: ['body'],
      message: 'Write a few words, or give the dream a title.',
    })
    .refine(({ date }) => date <= today || date === savedDate, {
      path: ['date'],
      message: 'Pick today or an earlier date.',
    });
}

export type EntryFormValues = z.infer<ReturnType<typeof createEntryFormSchema>>;
