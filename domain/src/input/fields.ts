import { z } from 'zod';
import { FIELD_ERRORS, type FieldError, type FieldErrors } from '../errors';
import { LIMITS } from '../limits';

/** Makes a check report one of the codes that the app can translate. */
export const because = (error: FieldError): { error: FieldError } => ({ error });

export const toFieldError = (message: string | undefined): FieldError =>
  FIELD_ERRORS.find(code => code === message) ?? 'invalid';

/** The first fault of each field, keyed by its dotted path. */
export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  return Object.fromEntries(
    error.issues.map(issue => [issue.path.join('.'), toFieldError(issue.message)]).reverse(),
  );
}

/** Counts code points, as PostgreSQL does, so an emoji is one character. */
export const characterCount = (text: string): number => [...text].length;

// PostgreSQL's text holds neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
// Zero-width characters, direction marks and object placeholders, from pasted or dictated text.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;

const WHITESPACE_OR_CONTROL = /[\s\p{Cc}]+/gu;

// Above the 30 consecutive marks that Unicode's Stream-Safe Text Format allows.
const OVERLONG_MARK_SEQUENCE = /\p{M}{31}/u;

/** Skips text with an overlong mark sequence, on which `normalize` takes quadratic time. */
export const normalizeUnicode = (text: string): string =>
  OVERLONG_MARK_SEQUENCE.test(text) ? text : text.normalize('NFC');

const sanitizeText = (text: string): string => normalizeUnicode(text.replace(UNSTORABLE, ''));

export const singleLineSchema = z
  .string(because('required'))
  .overwrite(text =>
    sanitizeText(text.replace(INVISIBLE, '')).replace(WHITESPACE_OR_CONTROL, ' ').trim(),
  );

export const personNameSchema = singleLineSchema
  .min(1, because('required'))
  .refine(name => characterCount(name) >= LIMITS.nameMinLength, because('name_too_short'))
  .refine(name => characterCount(name) <= LIMITS.nameLength, because('name_too_long'));

/** Text kept as it was typed. Left blank, it is null. */
export const freeTextSchema = z
  .string()
  .overwrite(text => sanitizeText(text).trim())
  .refine(text => characterCount(text) <= LIMITS.notesLength, because('text_too_long'))
  .transform(text => text || null)
  .nullable();

export const idSchema = z.guid().toLowerCase();

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString())
  .refine(instant => /^[12]/.test(instant), because('date_invalid'));
