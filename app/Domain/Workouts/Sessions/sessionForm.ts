import { createNumberField, toNumberInput } from '@Utils/numberInput';
import { z } from 'zod';

import { localDateTimeSchema } from '../../fieldSchemas';
import {
  DEFAULT_SESSION_TITLE,
  MAX_SESSION_MINUTES,
  MAX_SESSION_TITLE_LENGTH,
  type Session,
} from '../session';

export const sessionFormSchema = z.object({
  title: z
    .string()
    .trim()
    .max(MAX_SESSION_TITLE_LENGTH, `A name can be up to ${MAX_SESSION_TITLE_LENGTH} characters.`)
    .transform((title) => title || DEFAULT_SESSION_TITLE),
  scheduledAt: localDateTimeSchema,
  durationMinutes: createNumberField({
    min: 1,
    max: MAX_SESSION_MINUTES,
    isInteger: true,
    message: `Enter a length from 1 to ${MAX_SESSION_MINUTES} minutes.`,
  }),
});

export function toSessionFormValues(session: Session): z.input<typeof sessionFormSchema> {
  const { title, scheduledAt, durationMinutes } = session;
  return { title, scheduledAt, durationMinutes: toNumberInput(durationMinutes) };
}
