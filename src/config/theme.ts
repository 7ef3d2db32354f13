import type { TextStyle } from 'react-native';

export const colors = {
  ground: '#131313',
  photoGround: '#000000',
  /** Opaque, for sheets, dialogs and bars that cover other content. */
  panel: '#1f1e1e',
  surface: 'rgba(255, 255, 255, 0.06)',
  surfaceStrong: 'rgba(255, 255, 255, 0.1)',
  line: 'rgba(255, 255, 255, 0.12)',
  lineStrong: 'rgba(255, 255, 255, 0.4)',
  /** Behind text and controls that float over a photo. */
  glass: 'rgba(12, 12, 12, 0.72)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#ffffff',
  textSoft: 'rgba(255, 255, 255, 0.76)',
  textFaint: 'rgba(255, 255, 255, 0.6)',
  rose: '#f2a0ae',
  apricot: '#f9c79b',
  accent: '#f6b4a5',
  accentWash: 'rgba(246, 180, 165, 0.16)',
  onAccent: '#26140f',
  /** The pose is right; the work is saved. */
  mint: '#86e3bd',
  mintWash: 'rgba(134, 227, 189, 0.14)',
  /** Adjust; take care; waiting. */
  amber: '#f7c65c',
  amberWash: 'rgba(247, 198, 92, 0.14)',
  danger: '#ff8f85',
  dangerWash: 'rgba(255, 143, 133, 0.14)',
  /** Dark enough for the checkbox's white tick. */
  tick: '#c2586b',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { ink: 'textSoft', wash: 'surfaceStrong' },
  accent: { ink: 'accent', wash: 'accentWash' },
  good: { ink: 'mint', wash: 'mintWash' },
  caution: { ink: 'amber', wash: 'amberWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
} as const satisfies Record<string, Record<string, ColorName>>;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, side: 20, xl: 28, xxl: 40 } as const;

export const radius = { sm: 12, md: 16, lg: 20, pill: 999 } as const;

export const size = {
  /** The least that anything tappable measures. */
  touch: 44,
  roundButton: 40,
  button: 50,
  tabBar: 64,
  iconSmall: 16,
  icon: 22,
  iconLarge: 36,
  avatar: 48,
  emblem: 72,
  logo: 112,
  dialog: 400,
  /** Forms and lists stop growing here on a tablet. */
  column: 560,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.4 } as const;

export const duration = { quick: 160, calm: 280, toast: 4000 } as const;

export const fonts = {
  display: 'Newsreader-Medium',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
