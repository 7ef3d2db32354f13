export interface CrashReports {
  /** Sends an error's class and stack, never its message, which could quote a patient. */
  report(error: unknown): void;
}
