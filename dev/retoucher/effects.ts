import { REGIONS, ZONES, type Choice, type ProcedureCode, type Region } from '@semblante/domain';

interface Effects {
  /** In pupil distances. Lips swell away from the mouth's opening; other zones move as one. */
  shape?: { outward?: number; up?: number; swell?: number };
  /** The share taken out of fine lines, and out of folds and shadows. */
  lines?: { fine?: number; folds?: number };
  /** The share by which the zone's middle brightens, and the skin below it darkens. */
  volume?: { light: number; shade?: number };
}

// prettier-ignore
const EFFECTS: Record<Region, Partial<Record<ProcedureCode, Effects>>> = {
  forehead: { lineToxin: { lines: { fine: 0.66, folds: 0.15 }, volume: { light: 0.025 } } },
  glabella: { lineToxin: { lines: { fine: 0.72, folds: 0.3 }, volume: { light: 0.03 } } },
  temple: {
    volumeFiller: { shape: { outward: 0.02 }, volume: { light: 0.08 } },
    plla: { shape: { outward: 0.015 }, lines: { fine: 0.4 }, volume: { light: 0.055 } },
  },
  brow: {
    browToxin: { shape: { up: 0.03 } },
    threadLift: { shape: { outward: 0.012, up: 0.036 } },
    ultrasoundLift: { shape: { up: 0.02 }, lines: { fine: 0.3 } },
  },
  crowsFeet: { lineToxin: { lines: { fine: 0.68, folds: 0.2 }, volume: { light: 0.03 } } },
  tearTrough: { tearTroughFiller: { lines: { fine: 0.25, folds: 0.6 }, volume: { light: 0.04 } } },
  nose: { noseFiller: { shape: { up: 0.012 }, volume: { light: 0.07 } } },
  malar: {
    volumeFiller: { shape: { outward: 0.024, up: 0.018 }, lines: { folds: 0.2 }, volume: { light: 0.06, shade: 0.035 } },
    plla: { shape: { outward: 0.01, up: 0.012 }, lines: { fine: 0.45, folds: 0.3 }, volume: { light: 0.04 } },
    caha: { shape: { outward: 0.015, up: 0.014 }, lines: { fine: 0.4 }, volume: { light: 0.05, shade: 0.025 } },
    threadLift: { shape: { outward: 0.018, up: 0.032 }, volume: { light: 0.04, shade: 0.03 } },
  },
  submalar: {
    volumeFiller: { shape: { outward: 0.015 }, lines: { folds: 0.45 }, volume: { light: 0.07 } },
    plla: { lines: { fine: 0.45, folds: 0.35 }, volume: { light: 0.058 } },
    caha: { shape: { up: 0.01 }, lines: { fine: 0.4, folds: 0.35 }, volume: { light: 0.062 } },
    threadLift: { shape: { outward: 0.012, up: 0.03 }, lines: { folds: 0.35 }, volume: { light: 0.056 } },
    ultrasoundLift: { shape: { up: 0.018 }, lines: { fine: 0.35, folds: 0.25 }, volume: { light: 0.056 } },
  },
  nasolabial: {
    foldFiller: { lines: { fine: 0.25, folds: 0.6 }, volume: { light: 0.035 } },
    plla: { lines: { fine: 0.35, folds: 0.45 }, volume: { light: 0.03 } },
    caha: { lines: { fine: 0.3, folds: 0.5 }, volume: { light: 0.03 } },
  },
  lips: { lipFiller: { shape: { swell: 0.028 }, volume: { light: 0.03 } } },
  marionette: {
    foldFiller: { shape: { up: 0.012 }, lines: { fine: 0.25, folds: 0.6 }, volume: { light: 0.075 } },
    lowerFaceToxin: { shape: { up: 0.035 }, lines: { folds: 0.3 }, volume: { light: 0.062 } },
    plla: { lines: { fine: 0.35, folds: 0.4 }, volume: { light: 0.065 } },
    caha: { lines: { fine: 0.3, folds: 0.5 }, volume: { light: 0.07 } },
  },
  chin: {
    chinFiller: { shape: { up: -0.042 }, lines: { folds: 0.25 }, volume: { light: 0.045 } },
    lowerFaceToxin: { shape: { up: -0.015 }, lines: { fine: 0.65, folds: 0.45 } },
    caha: { shape: { up: -0.028 }, lines: { fine: 0.4 }, volume: { light: 0.03 } },
  },
  // Straight up: a sideways push would also dent the neck where it meets the jaw.
  jawline: {
    jawlineContour: { shape: { up: 0.032 }, lines: { folds: 0.35 }, volume: { light: 0.06, shade: 0.06 } },
    plla: { shape: { up: 0.02 }, lines: { fine: 0.4, folds: 0.25 } },
    caha: { shape: { up: 0.024 }, lines: { fine: 0.35 }, volume: { light: 0.04, shade: 0.03 } },
    threadLift: { shape: { up: 0.042 }, lines: { folds: 0.3 } },
    ultrasoundLift: { shape: { up: 0.028 }, lines: { fine: 0.3 } },
  },
  masseter: { masseterToxin: { shape: { outward: -0.024 } } },
  submental: {
    submentalReduction: { shape: { up: 0.035 }, volume: { light: -0.07 } },
    ultrasoundLift: { shape: { up: 0.022 }, lines: { fine: 0.3 }, volume: { light: -0.04 } },
  },
};

export type Amounts = Record<
  'outward' | 'up' | 'swell' | 'fine' | 'folds' | 'light' | 'shade',
  number
>;

const WEAKEST = 0.8;
const STRONGEST = 1.15;
/** Its multiples spread evenly over 0 to 1, so that close seeds give far-apart strengths. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** What the choices for one zone add up to. The seed sets a strength that both sides share. */
export function amountsOf(choices: readonly Choice[], seed: number): Amounts {
  const { region } = ZONES[choices[0].zoneCode];
  const draw = ((seed + REGIONS.indexOf(region)) * GOLDEN_RATIO) % 1;
  const strength = WEAKEST + (STRONGEST - WEAKEST) * draw;
  const parts = choices.map(({ procedureCode }): Partial<Amounts> => {
    const { shape, lines, volume } = EFFECTS[region][procedureCode] ?? {};
    return { ...shape, ...lines, ...volume };
  });
  // The strongest procedure leads and the others add a little, so that stacking stays natural.
  const total = (name: keyof Amounts): number => {
    const [lead, ...others] = parts.map(part => part[name] ?? 0).sort((a, b) => b * b - a * a);
    return strength * others.reduce((sum, amount) => sum + amount / 8, lead);
  };
  return {
    outward: total('outward'),
    up: total('up'),
    swell: total('swell'),
    fine: total('fine'),
    folds: total('folds'),
    light: total('light'),
    shade: total('shade'),
  };
}
