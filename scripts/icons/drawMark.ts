import { MARK } from '../../src/assets/mark';
import { colors } from '../../src/config/theme';

/** A square canvas with the mark at its centre. Sizes are in the canvas's own units. */
export interface MarkLayout {
  canvas: number;
  mark: number;
  /** Multiplies the stroke: at the size of an app icon, the plain line is too faint. */
  weight: number;
}

const MARK_SIDE = Number(MARK.viewBox.split(' ')[2]);

export function markAsSvg({ canvas, mark, weight }: MarkLayout): string {
  const margin = (canvas - mark) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${canvas}" height="${canvas}">
    <linearGradient id="warm" gradientUnits="userSpaceOnUse" x2="${MARK_SIDE}" y2="${MARK_SIDE}">
      <stop stop-color="${colors.rose}" /><stop offset="1" stop-color="${colors.apricot}" />
    </linearGradient>
    <path transform="translate(${margin} ${margin}) scale(${mark / MARK_SIDE})"
      d="${MARK.paths.join(' ')}" fill="none" stroke="url(#warm)"
      stroke-width="${MARK.strokeWidth * weight}" stroke-linecap="round" stroke-linejoin="round" />
  </svg>`;
}

export function markAsVectorDrawable({ canvas, mark, weight }: MarkLayout): string {
  const margin = (canvas - mark) / 2;
  const scale = (mark / MARK_SIDE).toFixed(4);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="${canvas}dp"
    android:height="${canvas}dp"
    android:viewportWidth="${canvas}"
    android:viewportHeight="${canvas}">
    <group android:translateX="${margin}" android:translateY="${margin}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path
            android:pathData="${MARK.paths.join(' ')}"
            android:strokeWidth="${(MARK.strokeWidth * weight).toFixed(2)}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round">
            <aapt:attr name="android:strokeColor">
                <gradient
                    android:type="linear"
                    android:startColor="${colors.rose}" android:startX="0" android:startY="0"
                    android:endColor="${colors.apricot}" android:endX="${MARK_SIDE}" android:endY="${MARK_SIDE}" />
            </aapt:attr>
        </path>
    </group>
</vector>
`;
}
