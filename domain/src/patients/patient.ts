import { z } from 'zod';
import {
  because,
  birthDateSchema,
  characterCount,
  freeTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  personNameSchema,
  singleLineSchema,
} from '../input';
import { LIMITS } from '../limits';

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export const patientFieldsSchema = z.object({
  name: personNameSchema,
  birthDate: birthDateSchema.nullable(),
  sex: z.enum(SEXES).nullable(),
  phone: freeTextSchema,
  notes: freeTextSchema,
  imageConsentAt: instantSchema.nullable(),
});
export type PatientFields = z.output<typeof patientFieldsSchema>;

/** An edit carries only what changed, so two devices can edit different fields. */
export const patientChangesSchema = patientFieldsSchema.partial();
export type PatientChanges = z.output<typeof patientChangesSchema>;

export const newPatientSchema = patientChangesSchema.extend({
  id: idSchema,
  name: personNameSchema,
});
export type NewPatient = z.output<typeof newPatientSchema>;

export const patientQuerySchema = pageQuerySchema.extend({
  q: singleLineSchema
    .refine(text => characterCount(text) <= LIMITS.searchLength, because('search_too_long'))
    .default(''),
});
export type PatientQuery = z.input<typeof patientQuerySchema>;

/** What lists carry. Consent is here so that a cached row can start a session offline. */
export interface PatientRow extends Pick<PatientFields, 'name' | 'birthDate' | 'imageConsentAt'> {
  id: string;
  lastSessionAt: string | null;
}

export interface Patient extends PatientRow, PatientFields {
  createdAt: string;
  updatedAt: string;
}

/** What was edited or deleted, on any device, since a cursor. */
export interface Changes {
  patients: Patient[];
  deletedPatientIds: string[];
  deletedSessionIds: string[];
  cursor: string;
}
