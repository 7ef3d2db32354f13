import { colors } from './theme';

/** `strokeRatio` is the stroke width over the frame height, so outlines scale with the face. */
export const zoneStyles = {
  default: {
    fill: 'rgba(255, 255, 255, 0.05)',
    stroke: 'rgba(255, 255, 255, 0.78)',
    strokeRatio: 0.0014,
  },
  active: { fill: 'rgba(255, 255, 255, 0.3)', stroke: colors.text, strokeRatio: 0.0026 },
  selected: { fill: 'rgba(240, 104, 144, 0.38)', stroke: colors.text, strokeRatio: 0.0026 },
} as const;

/** Drawn under the white outlines to keep them visible on light skin. */
export const zoneShadow = { stroke: 'rgba(60, 24, 16, 0.16)', strokeRatio: 0.0036 } as const;

export const zoneSize = {
  thumbnail: 48,
  angleDot: 5,
  angleLabel: 180,
  summaryBar: 52,
  countBadge: 18,
} as const;
