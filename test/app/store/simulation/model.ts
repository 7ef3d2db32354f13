// The expected result of the user's actions. It shares no code with the store or the fake server.

export interface ModelSession {
  id: string;
  /** `savedOrDraft`: consent was withdrawn after Save, which may have cancelled the upload. */
  state: 'draft' | 'saved' | 'savedOrDraft';
  /** File content by angle. */
  photos: Record<string, string>;
  zoneCodes: string[];
  /** The projection on screen when the user tapped Save. */
  projectionId: string | null;
}

export interface ModelPatient {
  id: string;
  name: string;
  notes: string | null;
  /** Edited only by the other device. */
  phone: string | null;
  hasConsent: boolean;
  sessions: ModelSession[];
}

export interface Model {
  patients: ModelPatient[];
  /** Patient and session ids that the user deleted on this device. */
  deletedIds: string[];
}
