import {
  ANGLES,
  LOCALES,
  type AccountChanges,
  type Box,
  type FaceContours,
  type PatientChanges,
  type PatientFields,
  type Practitioner,
  type Projection,
  type Selection,
  type Session,
} from '@semblante/domain';
import { z } from 'zod';
import type { FailureCode, Notice } from '../../types/failure';
import type { Draft } from '../drafts/slice';
import type { PatientRecord } from '../patients/slice';
import type { Change } from '../queue/slice';
import type { SessionRecord } from '../sessions/slice';
import type { Choices } from '../settings/slice';

// These tell a damaged record from a whole one. They leave out the rules for input on purpose:
// a rule that a later release tightens must not lock anyone out of what they stored.

const having = <Value>(...fields: (keyof Value)[]): z.ZodType<Value> =>
  z.custom<Value>(
    value => typeof value === 'object' && value !== null && fields.every(field => field in value),
  );

const word = <Word extends string>(): z.ZodType<Word> =>
  z.custom<Word>(value => typeof value === 'string');

const text = z.string();
const ofPatient = z.object({ id: text, patientId: text });

export const storedChoices: z.ZodType<Choices> = z.object({
  locale: z.enum(LOCALES).nullable(),
  preparationSeen: z.boolean(),
  autoCapture: z.boolean(),
  ghost: z.boolean(),
});

export const storedProfile = having<Practitioner>('id', 'name', 'email', 'profession', 'locale');

export const storedCursor = text;

export const storedPatient: z.ZodType<PatientRecord> = z.object({
  id: text,
  name: text,
  nameNormalized: text,
  birthDate: text.nullable(),
  imageConsentAt: text.nullable(),
  lastSessionAt: text.nullable(),
  details: having<NonNullable<PatientRecord['details']>>('sex', 'phone', 'notes').nullable(),
  updatedAt: text.nullable(),
  localOnly: z.boolean(),
});

export const storedSession: z.ZodType<SessionRecord> = ofPatient.extend({
  session: having<Session>('status', 'createdAt', 'captures', 'selections', 'projection'),
});

export const storedDraft: z.ZodType<Draft> = ofPatient.extend({
  createdAt: text,
  shots: z.array(
    z.object({
      id: text,
      angle: z.enum(ANGLES),
      width: z.number(),
      height: z.number(),
      yawDeg: z.number().nullable(),
      faceBox: having<Box>('x', 'y', 'width', 'height').nullable(),
      contours: having<FaceContours>('oval').nullable(),
      files: z.object({ photo: text, thumbnail: text }),
    }),
  ),
  selections: z.array(having<Selection>('id', 'zoneCode', 'procedureCode', 'polygon')),
  generated: z
    .object({ basis: text, projection: having<Projection>('id', 'imageUrl', 'comparisonUrl') })
    .nullable(),
  requestId: text.nullable(),
  errorCode: word<FailureCode>().nullable(),
  generationsLeft: z.number(),
  sent: z.boolean(),
});

const queued = ofPatient.extend({ position: z.number() });
const ofSession = queued.extend({ sessionId: text, lastSessionAt: text.nullable() });

export const storedChange: z.ZodType<Change> = z.discriminatedUnion('kind', [
  queued.extend({ kind: z.literal('createPatient'), fields: having<PatientFields>('name') }),
  queued.extend({ kind: z.literal('updatePatient'), fields: having<PatientChanges>() }),
  queued.extend({ kind: z.literal('deletePatient') }),
  ofSession.extend({ kind: z.literal('saveSession') }),
  ofSession.extend({ kind: z.literal('deleteSession') }),
  queued.extend({ kind: z.literal('updateAccount'), fields: having<AccountChanges>() }),
]);

export const storedNotice: z.ZodType<Notice> = ofPatient.extend({
  change: word<Notice['change']>(),
  patientName: text,
  code: word<FailureCode>(),
});
