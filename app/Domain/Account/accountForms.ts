import { z } from 'zod';

export const CODE_LENGTH = 6;
const MAX_DISPLAY_NAME_LENGTH = 40;

export const emailFormSchema = z.object({
  email: z
    .string()
    .transform((text) => text.replace(/\s/g, '').toLowerCase())
    .pipe(z.email('Enter an email address, like name@example.com.')),
});

export const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, 'Enter a name.')
    .max(MAX_DISPLAY_NAME_LENGTH, `A name can be up to ${MAX_DISPLAY_NAME_LENGTH} characters.`),
});

/** Returns the code in typed or pasted `text`, such as "123 456" or a whole line of the email. */
export function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
