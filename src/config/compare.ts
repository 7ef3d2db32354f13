/** The comparison slider's measures, in points and milliseconds. */
export const compare = {
  handle: 48,
  line: 2,
  panelMaxHeight: '55%',
  /** Three fit in a row, until large text makes them wrap. */
  actionTileMinWidth: '33%',
  /** The strip at the screen's edge where the system's back swipe starts. */
  backSwipeStrip: 20,
  /** A label is gone when its side is this narrow, and whole when it is this wide. */
  labelFade: { gone: 64, whole: 112 },
  /** Below this height the picture's own watermark is too small to read. */
  legibleMark: 16,
  revealMs: 1100,
  exitHoldMs: 1000,
} as const;
