import { Platform, type ViewStyle } from 'react-native';

/** Has a browser move the view without painting it again, as a phone does unasked. */
export const ownLayer = Platform.select({ web: { willChange: 'transform' } as ViewStyle });
