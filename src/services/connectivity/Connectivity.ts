export interface Connectivity {
  /** Reports the present state, then each change. Unknown counts as online. Returns the undo. */
  watch(listener: (online: boolean) => void): () => void;
}
