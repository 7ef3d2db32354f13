import type {
  Angle,
  Box,
  ErrorCode,
  FaceContours,
  Language,
  Locale,
  Profession,
  SessionStatus,
  Sex,
} from '@semblante/domain';

export interface PractitionerRow {
  id: string;
  name: string;
  email: string;
  password_hash: string;
  profession: Profession;
  locale: Locale;
  language: Language;
  lgpd_consent_at: Date;
  lgpd_consent_version: string;
  /** Counts the changes that other devices must learn of. */
  revision: number;
  created_at: Date;
  deleted_at: Date | null;
}

export type Recipient = Pick<PractitionerRow, 'name' | 'email' | 'language'>;

export interface OwnedRow {
  id: string;
  practitioner_id: string;
}

export interface RefreshTokenRow {
  token_hash: string;
  practitioner_id: string;
  sign_in_id: string;
  generation: number;
  expires_at: Date;
}

interface PasswordResetRow {
  practitioner_id: string;
  code_hash: string | null;
  tries: number;
  expires_at: Date;
}

export interface DeletionRequestRow extends OwnedRow {
  requested_at: Date;
  completed_at: Date | null;
  recipient: Recipient | null;
}

export interface StoredPatient extends OwnedRow {
  name: string;
  name_normalized: string;
  birth_date: string | null;
  sex: Sex | null;
  phone: string | null;
  notes: string | null;
  image_consent_at: Date | null;
  last_session_at: Date | null;
  revision: number;
  created_at: Date;
  updated_at: Date;
}

export interface TombstoneRow extends OwnedRow {
  table_name: 'patients' | 'sessions';
  revision: number;
}

export interface SessionRow extends OwnedRow {
  patient_id: string;
  status: SessionStatus;
  error_code: ErrorCode | null;
  /** What Save named. Null before any Save. */
  capture_ids: string[] | null;
  projection_id: string | null;
  created_at: Date;
  synced_at: Date | null;
}

export interface CaptureRow extends OwnedRow {
  session_id: string;
  angle: Angle;
  provisional: boolean;
  photo_hash: string;
  photo_key: string;
  thumbnail_key: string;
  width: number;
  height: number;
  yaw_deg: number | null;
  face_box: Box | null;
  contours: FaceContours | null;
  created_at: Date;
}

export interface ProjectionRow extends OwnedRow {
  session_id: string;
  status: 'pending' | 'ok' | 'refused' | 'error';
  error_code: ErrorCode | null;
  /** The inputs: the frontal photo's hash and the `choiceKey` of each selection. */
  photo_hash: string;
  choice_keys: string[];
  prompt: string;
  model: string;
  generative: boolean;
  image_key: string | null;
  comparison_key: string | null;
  created_at: Date;
  expires_at: Date;
}

interface LooseFileRow {
  key: string;
  practitioner_id: string;
  remove_after: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    practitioners: PractitionerRow;
    refresh_tokens: RefreshTokenRow;
    password_resets: PasswordResetRow;
    deletion_requests: DeletionRequestRow;
    patients: StoredPatient;
    tombstones: TombstoneRow;
    sessions: SessionRow;
    captures: CaptureRow;
    projections: ProjectionRow;
    loose_files: LooseFileRow;
  }
}
