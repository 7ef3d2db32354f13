import { z } from 'zod';
import {
  because,
  characterCount,
  normalizeUnicode,
  personNameSchema,
  singleLineSchema,
} from '../input';
import { LANGUAGES, LOCALES } from '../language';
import { LIMITS } from '../limits';
import { CONSENT_VERSION, PROFESSIONS } from './practitioner';

export const RESET_CODE_LENGTH = 6;
const LONGEST_EMAIL = 254;
// The first code points that UTF-8 writes with two, three and four bytes.
const UTF8_STEPS = [0x80, 0x800, 0x10000];

const utf8Length = (text: string): number =>
  [...text]
    .map(character => character.codePointAt(0) ?? 0)
    .reduce((bytes, code) => bytes + 1 + UTF8_STEPS.filter(step => code >= step).length, 0);

const emailSchema = singleLineSchema
  .toLowerCase()
  .min(1, because('required'))
  .pipe(z.email(because('email_invalid')).max(LONGEST_EMAIL, because('email_invalid')));

// Keyboards encode an accent as one code point or two; both must give the same hash.
const passwordSchema = z
  .string(because('required'))
  .overwrite(normalizeUnicode)
  .min(1, because('required'))
  .refine(text => utf8Length(text) <= LIMITS.passwordBytes, because('password_too_long'));

const newPasswordSchema = passwordSchema.refine(
  text => characterCount(text) >= LIMITS.passwordMinLength,
  because('password_too_short'),
);

export const profileSchema = z.object({
  name: personNameSchema,
  profession: z.enum(PROFESSIONS, because('required')),
});
export type Profile = z.output<typeof profileSchema>;

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.output<typeof credentialsSchema>;

/** What the practitioner types to register. */
export const newAccountSchema = profileSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});
export type NewAccount = z.output<typeof newAccountSchema>;

export const registrationSchema = newAccountSchema.extend({
  locale: z.enum(LOCALES).default('system'),
  language: z.enum(LANGUAGES).optional(),
  lgpdConsentVersion: z.literal(CONSENT_VERSION, because('required')),
});
export type Registration = z.output<typeof registrationSchema>;

export const accountChangesSchema = profileSchema
  .extend({ locale: z.enum(LOCALES), language: z.enum(LANGUAGES) })
  .partial();
export type AccountChanges = z.output<typeof accountChangesSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string(because('required')) });

export const resetRequestSchema = z.object({ email: emailSchema });
export type ResetRequest = z.output<typeof resetRequestSchema>;

export const resetConfirmationSchema = resetRequestSchema.extend({
  code: singleLineSchema
    .overwrite(code => code.replace(/[ -]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), because('code_invalid')),
  password: newPasswordSchema,
});
export type ResetConfirmation = z.output<typeof resetConfirmationSchema>;
