import {
  proceduresFor,
  REGIONS,
  zonePolygons,
  zonesOfRegion,
  type Choice,
  type Point,
  type ProcedureCode,
  type Region,
} from '@semblante/domain';
import sharp from 'sharp';
import frontal from '../../dev/samplePatient/frontal.json';

export const SAMPLE_FACE = { faceBox: frontal.faceBox, contours: frontal.contours };
const SAMPLE_POLYGONS = zonePolygons(frontal.contours, frontal)!;

export interface SampleSelection extends Choice {
  polygon: Point[];
}

/** Every combination of region and procedure that the catalog offers. */
export const CATALOG_ENTRIES = REGIONS.flatMap(region => {
  const [zone] = zonesOfRegion(region);
  return proceduresFor(zone.code).map(({ code }) => ({ region, procedureCode: code }));
});

/** One selection per side of `region`, with the sample patient's polygons. */
export function createSelections(region: Region, procedureCode: ProcedureCode): SampleSelection[] {
  return zonesOfRegion(region).map(({ code }) => ({
    zoneCode: code,
    procedureCode,
    polygon: SAMPLE_POLYGONS[code],
  }));
}

/** The sample patient's frontal photo as a 3:4 JPEG that is `height` pixels high. */
export function loadSamplePhoto(height: number): Promise<Buffer> {
  return sharp(require.resolve('../../dev/samplePatient/yaw_p000.jpg'))
    .resize({ height })
    .jpeg({ quality: 95 })
    .toBuffer();
}
