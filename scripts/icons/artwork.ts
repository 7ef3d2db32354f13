import sharp, { type Sharp } from 'sharp';
import { colors } from '../../src/config/theme';
import { markAsSvg, markAsVectorDrawable, type MarkLayout } from './drawMark';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Semblante/Images.xcassets';
const ICON_WEIGHT = 1.25;
const LAUNCH_MARK_POINTS = 132;
const LAUNCH_SCALES = [2, 3];

const generatedXml = (xml: string): string => `<!-- Written by \`npm run icons\`. -->\n${xml}`;

const catalogEntry = (contents: object): string =>
  `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;

function catalogColor(hex: string): string {
  const [red, green, blue] = [1, 3, 5].map(start => `0x${hex.slice(start, start + 2)}`);
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  return catalogEntry({ colors: [{ idiom: 'universal', color }] });
}

/** Each text file that follows from the mark and the theme, by its path from the project's root. */
export const artworkTexts = (): Record<string, string> => ({
  // A launcher shows the middle 72 of an adaptive icon's 108; the system's launch icon is 288.
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: generatedXml(
    markAsVectorDrawable({ canvas: 108, mark: 58, weight: ICON_WEIGHT }),
  ),
  [`${ANDROID}/drawable/launch_mark.xml`]: generatedXml(
    markAsVectorDrawable({ canvas: 288, mark: LAUNCH_MARK_POINTS, weight: 1 }),
  ),
  [`${ANDROID}/values/colors.xml`]: generatedXml(`<resources>
    <color name="ground">${colors.ground}</color>
    <color name="accent">${colors.accent}</color>
</resources>
`),
  [`${IOS}/Contents.json`]: catalogEntry({}),
  [`${IOS}/Ground.colorset/Contents.json`]: catalogColor(colors.ground),
  [`${IOS}/AccentColor.colorset/Contents.json`]: catalogColor(colors.accent),
  [`${IOS}/AppIcon.appiconset/Contents.json`]: catalogEntry({
    images: [{ filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  }),
  [`${IOS}/LaunchMark.imageset/Contents.json`]: catalogEntry({
    images: LAUNCH_SCALES.map(scale => ({
      filename: `LaunchMark@${scale}x.png`,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  }),
});

export function artworkPictures(): Record<string, Sharp> {
  const draw = (layout: MarkLayout): Sharp => sharp(Buffer.from(markAsSvg(layout)));
  const launchMarks = LAUNCH_SCALES.map(scale => {
    const side = LAUNCH_MARK_POINTS * scale;
    const path = `${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`;
    return [path, draw({ canvas: side, mark: side, weight: 1 })] as const;
  });
  const icon = draw({ canvas: 1024, mark: 820, weight: ICON_WEIGHT });
  return {
    // The App Store refuses an icon with an alpha channel.
    [`${IOS}/AppIcon.appiconset/AppIcon.png`]: icon.flatten({ background: colors.ground }),
    ...Object.fromEntries(launchMarks),
  };
}
