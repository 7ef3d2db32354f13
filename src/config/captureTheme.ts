/** Design tokens of the Capture screen. Stroke widths of head paths are in SVG view box units. */
export const captureTheme = {
  shutter: { size: 76, ringWidth: 4, discSize: 58, animationMs: 110 },
  gauge: {
    height: 22,
    tickLength: 6,
    majorTickLength: 12,
    needleWidth: 3,
    readoutWidth: 48,
    targetRadius: 2.5,
    animationMs: 120,
  },
  thumbnail: { width: 45, radius: 10, borderWidth: 2, strokeWidth: 7 },
  outline: {
    strokeWidth: 1.8,
    detailStrokeWidth: 1.1,
    arrowStrokeWidth: 2.6,
    shadowWidth: 2,
    shadowOpacity: 0.3,
  },
  tip: { strokeWidth: 4.5, badgeSize: 20, fillOpacity: 0.3 },
  maxFrameHeight: 1100,
  vignetteOpacity: 0.7,
  ghostOpacity: 0.38,
  flashOpacity: 0.55,
  /** Caps font scaling, so that the controls leave enough height for the camera preview. */
  maxFontScale: 1.4,
} as const;
