import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w.:-]{1,100}$/);
export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
export const localDateTimeSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d$/);

/** A non-negative decimal string. */
export const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);
