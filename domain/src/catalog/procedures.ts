import { zonesOfRegion, type Region, type ZoneCode } from './zones';

export type ProcedureCategory = 'filler' | 'botulinumToxin' | 'biostimulator' | 'contouring';
export type Caution = 'vascular' | 'vascularAndSwelling' | 'highestVascular';

interface Entry {
  category: ProcedureCategory;
  /** An allow-list: a procedure is unsafe or pointless on the regions it leaves out. */
  regions: Region[];
  cautions?: Partial<Record<Region, Caution>>;
}

const ENTRIES = {
  volumeFiller: {
    category: 'filler',
    regions: ['malar', 'submalar', 'temple'],
    cautions: { temple: 'vascular' },
  },
  foldFiller: {
    category: 'filler',
    regions: ['nasolabial', 'marionette'],
    cautions: { nasolabial: 'vascular' },
  },
  lipFiller: { category: 'filler', regions: ['lips'] },
  tearTroughFiller: {
    category: 'filler',
    regions: ['tearTrough'],
    cautions: { tearTrough: 'vascularAndSwelling' },
  },
  chinFiller: { category: 'filler', regions: ['chin'] },
  noseFiller: { category: 'filler', regions: ['nose'], cautions: { nose: 'highestVascular' } },
  lineToxin: { category: 'botulinumToxin', regions: ['forehead', 'glabella', 'crowsFeet'] },
  browToxin: { category: 'botulinumToxin', regions: ['brow'] },
  masseterToxin: { category: 'botulinumToxin', regions: ['masseter'] },
  lowerFaceToxin: { category: 'botulinumToxin', regions: ['marionette', 'chin'] },
  plla: {
    category: 'biostimulator',
    regions: ['temple', 'malar', 'submalar', 'nasolabial', 'marionette', 'jawline'],
  },
  caha: {
    category: 'biostimulator',
    regions: ['malar', 'submalar', 'nasolabial', 'marionette', 'chin', 'jawline'],
  },
  jawlineContour: { category: 'contouring', regions: ['jawline'] },
  threadLift: { category: 'contouring', regions: ['brow', 'malar', 'submalar', 'jawline'] },
  ultrasoundLift: { category: 'contouring', regions: ['brow', 'submalar', 'jawline', 'submental'] },
  submentalReduction: { category: 'contouring', regions: ['submental'] },
} satisfies Record<string, Entry>;

export type ProcedureCode = keyof typeof ENTRIES;

export interface Procedure {
  code: ProcedureCode;
  category: ProcedureCategory;
  nameKey: `catalog.procedures.${ProcedureCode}`;
  zoneCodes: ZoneCode[];
  cautions: Partial<Record<Region, Caution>>;
}

export const PROCEDURE_CODES = Object.keys(ENTRIES) as ProcedureCode[];

function toProcedure(code: ProcedureCode): Procedure {
  const { category, regions, cautions = {} }: Entry = ENTRIES[code];
  const zoneCodes = regions.flatMap(zonesOfRegion).map(zone => zone.code);
  return { code, category, nameKey: `catalog.procedures.${code}`, zoneCodes, cautions };
}

export const PROCEDURES = Object.fromEntries(
  PROCEDURE_CODES.map(code => [code, toProcedure(code)]),
) as Record<ProcedureCode, Procedure>;

export const proceduresFor = (zoneCode: ZoneCode): Procedure[] =>
  Object.values(PROCEDURES).filter(procedure => procedure.zoneCodes.includes(zoneCode));
