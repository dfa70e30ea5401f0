import * as z from 'zod';
import { keysOf } from './terms';

// Pieces that every schema is built from. Their messages stand beside a form's field and in the API's `fields`.

function plainMessage(issue: z.core.$ZodRawIssue): string | undefined {
  const missing = issue.input == null || issue.input === '';
  switch (issue.code) {
    case 'invalid_type':
      if (missing) return 'Fill this in.';
      if (issue.expected === 'int') return 'Enter a whole number.';
      return issue.expected === 'number' ? 'Enter a number, such as 72.5.' : undefined;
    case 'invalid_value':
      return 'Choose one of the options.';
    case 'too_small':
      if (issue.origin === 'number') return `Enter ${issue.minimum} or more.`;
      if (issue.origin === 'array') return `Add at least ${issue.minimum}.`;
      return missing ? 'Fill this in.' : `Use at least ${issue.minimum} characters.`;
    case 'too_big':
      if (issue.origin === 'number') return `Enter ${issue.maximum} or less.`;
      return `Use at most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}.`;
    default:
      return undefined;
  }
}

z.config({ customError: plainMessage });

export const id = z.uuid().toLowerCase();

export const instant = z.iso.datetime({ offset: true });

export const day = z.iso.date('Enter a real date, day first with a four-digit year, such as 03/04/1938.');

/** Free text, kept as typed. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const prose = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), 'Remove the unreadable character.');

/** A short trimmed line that may be empty. */
export const line = (max: number): z.ZodString => prose(max).trim();

export const oneOf = <K extends string>(
  terms: Record<K, unknown>,
  message?: string,
): z.ZodEnum<{ [T in K]: T }> => z.enum(keysOf(terms), message);

export const between = (min: number, max: number, unit: string): z.ZodNumber => {
  const message = `Enter a number from ${min} to ${max} ${unit}.`;
  return z.number(message).min(min, message).max(max, message);
};

/** A page of a list. `next` goes back as `?after=`. */
export type Paged<T> = { items: T[]; next: string | null };

export const paged = <T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** The top-level message of a validation error: the field's own when only one field failed. */
export function summariseFieldErrors(fields: Record<string, string>): string {
  const [first, ...rest] = Object.values(fields);
  return first && rest.length === 0 ? first : 'Some details need correcting.';
}
