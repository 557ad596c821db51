import { sanitizeInputText } from './text';

/** The form in which a sign's name is stored and shown. */
export function normalizeSignName(name: string): string {
  return sanitizeInputText(name).replace(/\s+/g, ' ').normalize('NFC');
}

/** Two names denote the same sign when their keys are equal. */
export function getSignKey(name: string): string {
  // The round trip through upper case applies full case folding, for example "ß" to "ss".
  return normalizeSignName(name).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}
