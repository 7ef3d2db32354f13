import type {
  AccountChanges,
  Capture,
  Changes,
  Credentials,
  GeneratedProjection,
  NewCapture,
  NewPatient,
  Page,
  PageQuery,
  Patient,
  PatientChanges,
  PatientQuery,
  PatientRow,
  Practitioner,
  ProjectionRequest,
  Registration,
  ResetConfirmation,
  ResetRequest,
  Session,
  SessionSave,
  SignedIn,
  Tokens,
} from '@semblante/domain';

/** Every call rejects with an `ApiError`. */
export interface ApiClient {
  register(registration: Registration): Promise<SignedIn>;
  login(credentials: Credentials): Promise<SignedIn>;
  logout(refreshToken: string): Promise<void>;
  requestPasswordReset(request: ResetRequest): Promise<void>;
  confirmPasswordReset(confirmation: ResetConfirmation): Promise<void>;
  forAccount(access: AccountAccess): AccountApi;
}

export interface AccountAccess {
  tokens: Tokens;
  onRefreshed(tokens: Tokens): void;
  /** Our server refused the refresh token. A network fault never calls this. */
  onRejected(reason: 'invalid_refresh_token' | 'account_deleted'): void;
}

/** Bound to one practitioner's tokens. Each `file` is a path in the `FileStore`. */
export interface AccountApi {
  getAccount(): Promise<Practitioner>;
  updateAccount(changes: AccountChanges): Promise<Practitioner>;
  deleteAccount(): Promise<void>;
  /** Without a cursor it reports nothing, and gives the cursor to start from. */
  listChanges(since: string | null): Promise<Changes>;

  listPatients(query: PatientQuery): Promise<Page<PatientRow>>;
  suggestPatients(text: string): Promise<PatientRow[]>;
  getPatient(id: string): Promise<Patient>;
  createPatient(patient: NewPatient): Promise<Patient>;
  updatePatient(id: string, changes: PatientChanges): Promise<Patient>;
  deletePatient(id: string): Promise<void>;

  /** Newest first. */
  listSessions(patientId: string, query: PageQuery): Promise<Page<Session>>;
  getSession(id: string): Promise<Session>;
  /** The session turns `saved` once every capture named here has been uploaded. */
  saveSession(session: SessionSave): Promise<Session>;
  uploadCapture(sessionId: string, capture: NewCapture, file: string): Promise<Capture>;
  deleteSession(id: string): Promise<void>;
  generateProjection(
    sessionId: string,
    request: ProjectionRequest,
    file: string,
  ): Promise<GeneratedProjection>;

  /** Leaves a whole picture at `file`, or nothing. */
  download(url: string, file: string): Promise<void>;
  /** Cancels what is in flight; that and every later call reject with `cancelled`. */
  close(): void;
}
