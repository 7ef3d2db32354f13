import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Angle } from '@semblante/domain';

/** Routes carry ids only, so that no patient's data can reach a crash report through them. */
export type Routes = {
  Welcome: undefined;
  SignIn: undefined;
  Register: undefined;
  PasswordReset: undefined;
  PrivacyTerms: undefined;
  Patients: undefined;
  PatientForm: { patientId?: string };
  PatientDetail: { patientId: string };
  /** `angle` opens that step for a retake; without it, the first step that has no photo. */
  Capture: { sessionId: string; angle?: Angle };
  Zones: { sessionId: string };
  Projection: { sessionId: string };
  SessionReview: { sessionId: string };
  Account: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
