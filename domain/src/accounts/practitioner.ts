import type { Language, Locale } from '../language';

export const PROFESSIONS = ['dermatologist', 'surgeon', 'biomedical', 'dentist', 'other'] as const;
export type Profession = (typeof PROFESSIONS)[number];

/** The version of the privacy terms that registration consents to. */
export const CONSENT_VERSION = '1';

export interface Practitioner {
  id: string;
  name: string;
  email: string;
  profession: Profession;
  locale: Locale;
  /** What `locale` resolved to on the device, for mail and watermarks. */
  language: Language;
  lgpdConsentAt: string;
  lgpdConsentVersion: string;
  createdAt: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  practitioner: Practitioner;
}
