export interface Haptics {
  play(kind: 'light' | 'success' | 'warning'): void;
}
