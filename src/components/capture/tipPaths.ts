import { HEAD_PATHS } from './headPaths';

export interface TipPath {
  d: string;
  /** `outline` is neutral; the other variants use the color of the correct or incorrect example. */
  variant: 'outline' | 'highlight' | 'dashed' | 'fill';
  transform?: string;
  /** The scale factor in `transform`, used to keep the stroke width constant. */
  scale?: number;
}

export const TIPS = ['face', 'level', 'distance', 'light'] as const;

const { frontal, rightProfile } = HEAD_PATHS;

const BROWS = 'M99 156 Q116 146 135 153 M201 156 Q184 146 165 153';
const EYES =
  'M104 175 Q118 165 132 175 Q118 182 104 175 M196 175 Q182 165 168 175 Q182 182 196 175';
const NOSE_AND_LIPS = 'M139 214 Q150 222 161 214 M129 244 Q150 249 171 244';
const FRONTAL_HEAD = `${frontal.silhouette} ${frontal.details} ${NOSE_AND_LIPS}`;
const BARE_FACE: TipPath = { d: `${FRONTAL_HEAD} ${BROWS} ${EYES}`, variant: 'outline' };
const PROFILE_HEAD = `${rightProfile.silhouette} ${rightProfile.details}`;

const HAIR_BACK = `M76 165 C56 108 95 61 150 61 C205 61 244 108 224 165
  C216 128 192 106 150 100 C108 106 84 128 76 165 Z`;
const FRINGE = `M62 268 C44 150 62 54 150 54 C238 54 256 150 238 268 C222 236 226 170 200 118
  C176 140 128 146 86 146 C74 190 80 232 62 268 Z`;
const GLASSES = `M93 163 H141 V180 Q141 199 122 199 H112 Q93 199 93 180 Z
  M207 163 H159 V180 Q159 199 178 199 H188 Q207 199 207 180 Z M141 170 H159`;
const PHONE =
  'M-9 -32 H9 Q17 -32 17 -24 V24 Q17 32 9 32 H-9 Q-17 32 -17 24 V-24 Q-17 -32 -9 -32 Z M-4 -22 H4';
const BUST = `${PROFILE_HEAD} M40 400 H225`;
const RAYS = 'M34 62 L56 84 M24 106 L48 116 M74 36 L84 58';
const FLASH = 'M52 40 L28 84 H46 L38 118 L68 70 H50 L62 40 Z';
const SHADOW = `M150 61 C196 61 229 92 229 136 C229 150 222 170 218.5 218 C212 256 184 287 150 287
  C176 262 180 236 164 214 C156 190 158 160 170 140 C178 110 168 80 150 61 Z`;

export const TIP_PATHS: Record<
  (typeof TIPS)[number],
  { correct: TipPath[]; incorrect: TipPath[] }
> = {
  face: {
    correct: [BARE_FACE, { d: HAIR_BACK, variant: 'fill' }, { d: HAIR_BACK, variant: 'highlight' }],
    incorrect: [
      { d: FRONTAL_HEAD, variant: 'outline' },
      { d: FRINGE, variant: 'fill' },
      { d: `${FRINGE} ${GLASSES}`, variant: 'highlight' },
    ],
  },
  level: {
    correct: [
      { d: PROFILE_HEAD, variant: 'outline' },
      { d: 'M26 188 H280', variant: 'dashed' },
    ],
    incorrect: [
      { d: PROFILE_HEAD, variant: 'outline', transform: 'rotate(-20 150 190)' },
      { d: 'M26 188 H280', variant: 'dashed', transform: 'rotate(-20 150 190)' },
    ],
  },
  distance: {
    correct: [
      { d: BUST, variant: 'outline', transform: 'translate(10 80) scale(0.48)', scale: 0.48 },
      { d: 'M146 164 H226', variant: 'dashed' },
      { d: PHONE, variant: 'highlight', transform: 'translate(254 164)' },
    ],
    incorrect: [
      { d: BUST, variant: 'outline', transform: 'translate(46 80) scale(0.48)', scale: 0.48 },
      { d: PHONE, variant: 'highlight', transform: 'translate(208 228) rotate(32)' },
    ],
  },
  light: {
    correct: [
      BARE_FACE,
      { d: RAYS, variant: 'highlight' },
      { d: RAYS, variant: 'highlight', transform: 'translate(300 0) scale(-1 1)' },
    ],
    incorrect: [BARE_FACE, { d: SHADOW, variant: 'fill' }, { d: FLASH, variant: 'highlight' }],
  },
};
