export interface CameraPermission {
  /** Never prompts, so it is safe to call whenever the app returns to the foreground. */
  isGranted(): Promise<boolean>;
  /** Prompts when the system still allows it. On some phones a blocked request never settles. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}
