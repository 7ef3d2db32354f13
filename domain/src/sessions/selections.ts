import { z } from 'zod';
import {
  PROCEDURE_CODES,
  PROCEDURES,
  REGIONS,
  ZONE_CODES,
  ZONES,
  zonesOfRegion,
  type ProcedureCode,
  type Region,
  type ZoneCode,
} from '../catalog';
import { pointSchema, type Point } from '../face';
import { because, idSchema, limitArrayLength } from '../input';
import { MOST_POLYGON_POINTS, type ZonePolygons } from '../zones';

export interface Choice {
  zoneCode: ZoneCode;
  procedureCode: ProcedureCode;
}

export interface Selection extends Choice {
  id: string;
  /** Null when the frontal photo gave no contours and the zone was picked from the list. */
  polygon: Point[] | null;
}

export const choiceKey = ({ zoneCode, procedureCode }: Choice): string =>
  `${zoneCode}:${procedureCode}`;

const selectionSchema = z
  .object({
    id: idSchema.optional(),
    zoneCode: z.enum(ZONE_CODES),
    procedureCode: z.enum(PROCEDURE_CODES),
    polygon: limitArrayLength(z.array(pointSchema).min(3), MOST_POLYGON_POINTS)
      .nullable()
      .default(null),
  })
  .refine(({ zoneCode, procedureCode }) => PROCEDURES[procedureCode].zoneCodes.includes(zoneCode), {
    ...because('procedure_not_offered'),
    path: ['procedureCode'],
  });

const MAX_SELECTIONS = PROCEDURE_CODES.flatMap(code => PROCEDURES[code].zoneCodes).length;

export const selectionsSchema = limitArrayLength(z.array(selectionSchema), MAX_SELECTIONS).refine(
  selections => new Set(selections.map(choiceKey)).size === selections.length,
);

/** Adds a procedure to a zone, or takes it off. Both sides of a paired zone change together. */
export function toggleChoice(
  selections: readonly Selection[],
  { zoneCode, procedureCode }: Choice,
  polygons: ZonePolygons | null,
  newId: () => string,
): Selection[] {
  const { region } = ZONES[zoneCode];
  const others = selections.filter(
    other => ZONES[other.zoneCode].region !== region || other.procedureCode !== procedureCode,
  );
  if (others.length < selections.length) return others;
  const added = zonesOfRegion(region).map(({ code }) => ({
    id: newId(),
    zoneCode: code,
    procedureCode,
    polygon: polygons?.[code] ?? null,
  }));
  return [...others, ...added];
}

export interface RegionPlan {
  region: Region;
  procedureCodes: ProcedureCode[];
}

/** The choices as people read them: one entry a region, both sides together, in catalog order. */
export function planByRegion(choices: readonly Choice[]): RegionPlan[] {
  return REGIONS.flatMap(region => {
    const onRegion = choices.filter(({ zoneCode }) => ZONES[zoneCode].region === region);
    const procedureCodes = PROCEDURE_CODES.filter(code =>
      onRegion.some(({ procedureCode }) => procedureCode === code),
    );
    return procedureCodes.length > 0 ? [{ region, procedureCodes }] : [];
  });
}
