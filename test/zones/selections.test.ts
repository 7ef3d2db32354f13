import { randomUUID } from 'node:crypto';
import {
  choiceKey,
  planByRegion,
  PROCEDURES,
  proceduresFor,
  selectionsSchema,
  toggleChoice,
  ZONE_CODES,
  zonePolygons,
  ZONES,
  type Choice,
  type Selection,
} from '@semblante/domain';
import fc from 'fast-check';
import samplePhoto from '../../dev/samplePatient/frontal.json';
import { PROPERTY_OPTIONS } from './faceArbitraries';

const LEFT_MALAR_FILLER: Choice = { zoneCode: 'malarLeft', procedureCode: 'volumeFiller' };
const RIGHT_MALAR_FILLER: Choice = { zoneCode: 'malarRight', procedureCode: 'volumeFiller' };
const CHIN_FILLER: Choice = { zoneCode: 'chin', procedureCode: 'chinFiller' };
const polygons = zonePolygons(samplePhoto.contours, samplePhoto)!;

const allowedChoices = Object.values(PROCEDURES).flatMap(({ code, zoneCodes }) =>
  zoneCodes.map((zoneCode): Choice => ({ zoneCode, procedureCode: code })),
);
const choiceArbitrary = fc.constantFrom(...allowedChoices);
const togglesArbitrary = fc.array(choiceArbitrary, { minLength: 1, maxLength: 60, size: 'max' });

function applyToggles(choices: Choice[]) {
  let selections: Selection[] = [];
  for (const choice of choices) selections = toggleChoice(selections, choice, polygons, randomUUID);
  return selections;
}

function getSortedKeys(choices: Choice[]) {
  return choices.map(choiceKey).sort();
}

describe('toggleChoice', () => {
  it('selects both sides of a paired zone, each with its own polygon', () => {
    expect(applyToggles([LEFT_MALAR_FILLER])).toMatchObject([
      { ...LEFT_MALAR_FILLER, polygon: polygons.malarLeft },
      { ...RIGHT_MALAR_FILLER, polygon: polygons.malarRight },
    ]);
  });

  it('deselects both sides from either side', () => {
    expect(applyToggles([LEFT_MALAR_FILLER, RIGHT_MALAR_FILLER])).toEqual([]);
  });

  it('creates one selection for a center zone', () => {
    expect(applyToggles([CHIN_FILLER])).toMatchObject([CHIN_FILLER]);
  });

  it("keeps a zone's other procedures when one is deselected", () => {
    const chinToxin: Choice = { zoneCode: 'chin', procedureCode: 'lowerFaceToxin' };
    expect(applyToggles([CHIN_FILLER, chinToxin, CHIN_FILLER])).toMatchObject([chinToxin]);
  });

  it('sets polygon to null when there are no polygons', () => {
    expect(toggleChoice([], CHIN_FILLER, null, randomUUID)).toMatchObject([{ polygon: null }]);
  });

  it('keeps the selections symmetric after any toggles', () => {
    const property = fc.property(togglesArbitrary, toggles => {
      const selections = applyToggles(toggles);
      const mirroredSelections = selections.map(({ zoneCode, procedureCode }) => ({
        zoneCode: ZONES[zoneCode].pairCode ?? zoneCode,
        procedureCode,
      }));
      expect(getSortedKeys(mirroredSelections)).toEqual(getSortedKeys(selections));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the selections valid after any toggles', () => {
    const property = fc.property(togglesArbitrary, toggles => {
      expect(selectionsSchema.safeParse(applyToggles(toggles)).error).toBeUndefined();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is its own inverse', () => {
    const property = fc.property(togglesArbitrary, choiceArbitrary, (toggles, choice) => {
      const actual = applyToggles([...toggles, choice, choice]);
      expect(getSortedKeys(actual)).toEqual(getSortedKeys(applyToggles(toggles)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('planByRegion', () => {
  it('merges both sides and sorts in catalog order', () => {
    const malarPlla: Choice = { zoneCode: 'malarRight', procedureCode: 'plla' };
    expect(planByRegion(applyToggles([CHIN_FILLER, malarPlla, LEFT_MALAR_FILLER]))).toEqual([
      { region: 'malar', procedureCodes: ['volumeFiller', 'plla'] },
      { region: 'chin', procedureCodes: ['chinFiller'] },
    ]);
  });
});

describe('selectionsSchema', () => {
  it.each([
    ['volumeFiller', 'glabella'],
    ['foldFiller', 'forehead'],
    ['noseFiller', 'glabella'],
    ['lineToxin', 'tearTroughLeft'],
    ['lineToxin', 'malarRight'],
    ['masseterToxin', 'submalarLeft'],
    ['lowerFaceToxin', 'lips'],
    ['plla', 'lips'],
    ['caha', 'tearTroughRight'],
    ['caha', 'nose'],
    ['submentalReduction', 'jawlineLeft'],
  ])('rejects the unsafe combination of %s on %s', (procedureCode, zoneCode) => {
    const { error } = selectionsSchema.safeParse([{ zoneCode, procedureCode }]);
    expect(error?.issues).toMatchObject([{ message: 'procedure_not_offered' }]);
  });

  it('rejects a duplicate zone and procedure', () => {
    expect(selectionsSchema.safeParse([CHIN_FILLER, CHIN_FILLER]).success).toBe(false);
  });
});

describe('proceduresFor', () => {
  it('returns at least one procedure for every zone', () => {
    expect(ZONE_CODES.filter(code => proceduresFor(code).length === 0)).toEqual([]);
  });
});
