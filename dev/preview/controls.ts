export const PREVIEW_BASE_PATH = '/preview/';
export const CONTROLS_PATH = `${PREVIEW_BASE_PATH}controls`;

export const MODEL_BEHAVIOURS = ['succeed', 'refuse', 'hang', 'fail'] as const;

/** The response body of `CONTROLS_PATH`, shown in the dev panel. */
export interface ServerState {
  /** Null when `MODEL_URL` replaces the retoucher. */
  modelBehaviour: (typeof MODEL_BEHAVIOURS)[number] | null;
  messages: { to: string; subject: string; text: string; receivedAt: string }[];
}
