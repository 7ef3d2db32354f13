import {
  PROCEDURE_CODES,
  REGIONS,
  ZONES,
  type Choice,
  type ProcedureCode,
  type Region,
} from '@semblante/domain';

const PLACES: Record<Region, string> = {
  forehead: 'the forehead',
  glabella: 'the glabella, between the brows',
  temple: 'the temples',
  brow: 'the outer ends of the brows',
  crowsFeet: "the crow's feet beside the eyes",
  tearTrough: 'the tear troughs under the eyes',
  nose: 'the nose',
  malar: 'the cheekbones',
  submalar: 'the cheeks below the cheekbones',
  nasolabial: 'the nasolabial folds',
  lips: 'the lips',
  marionette: 'the marionette lines below the mouth corners',
  chin: 'the chin',
  jawline: 'the jawline',
  masseter: 'the masseter muscles at the jaw angles',
  submental: 'the area under the chin',
};

// A model knows what a fuller lip looks like better than it knows what a filler does.
const TREATMENTS: Record<ProcedureCode, [name: string, look: string]> = {
  volumeFiller: ['Hyaluronic acid volume filler', 'a slightly fuller curve, with less hollow'],
  foldFiller: ['Hyaluronic acid fold filler', 'a lighter shadow, with the fold still there'],
  lipFiller: ['Lip filler', 'slightly taller lips with a clearer border'],
  tearTroughFiller: ['Tear-trough filler', 'less shadow, with the pigment unchanged'],
  chinFiller: ['Chin filler', 'a slightly longer, better-defined chin'],
  noseFiller: ['Non-surgical rhinoplasty', 'a straighter bridge, with the nose no smaller'],
  lineToxin: ['Toxin for expression lines', 'softer lines, with no added volume'],
  browToxin: ['Toxin brow lift', 'brow tails very slightly higher'],
  masseterToxin: ['Masseter toxin', 'a slightly narrower lower face'],
  lowerFaceToxin: ['Lower-face toxin', 'smoother, more relaxed skin, with less downward pull'],
  plla: ['Poly-L-lactic acid', 'evenly firmer skin'],
  caha: ['Calcium hydroxylapatite', 'firmer skin with mild definition'],
  jawlineContour: ['Hyaluronic acid jawline contouring', 'a straighter edge and a clearer angle'],
  threadLift: ['PDO thread lift', 'a small lift upward and outward'],
  ultrasoundLift: ['Microfocused ultrasound', 'mildly tighter skin'],
  submentalReduction: ['Submental fat reduction', 'less fullness'],
};

const OPENING =
  'Edit this clinical portrait to show a natural, subtle, illustrative result of these facial ' +
  'treatments, fully healed.';
const CLOSING =
  'Change nothing else. Keep the same person, age, skin tone, pores, moles, expression, hair, ' +
  'light, background and framing. Add no make-up, needles, marks or text.';

/** Built from catalog codes alone: a prompt can carry settings, so no typed text may reach it. */
export function promptFor(choices: readonly Choice[]): string {
  const sentences = PROCEDURE_CODES.flatMap(code => {
    const regions = REGIONS.filter(region =>
      choices.some(one => one.procedureCode === code && ZONES[one.zoneCode].region === region),
    );
    const [name, look] = TREATMENTS[code];
    const places = regions.map(region => PLACES[region]).join(' and ');
    return places ? [`${name} on ${places}: ${look}.`] : [];
  });
  return [OPENING, ...sentences, CLOSING].join(' ');
}
