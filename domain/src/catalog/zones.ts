// From the top of the face to the bottom, which is the order lists show them in.
const IS_PAIRED = {
  forehead: false,
  glabella: false,
  temple: true,
  brow: true,
  crowsFeet: true,
  tearTrough: true,
  nose: false,
  malar: true,
  submalar: true,
  nasolabial: true,
  lips: false,
  marionette: true,
  chin: false,
  jawline: true,
  masseter: true,
  submental: false,
} as const;

/** An anatomical region. A paired one has a zone on each side; the others are one zone. */
export type Region = keyof typeof IS_PAIRED;
export type PairedRegion = {
  [R in Region]: (typeof IS_PAIRED)[R] extends true ? R : never;
}[Region];
export type CenterRegion = Exclude<Region, PairedRegion>;
export type ZoneCode = CenterRegion | `${PairedRegion}${'Left' | 'Right'}`;

export interface ZoneDef {
  code: ZoneCode;
  region: Region;
  nameKey: `catalog.regions.${Region}`;
  paired: boolean;
  /** The patient's side: left lies on the right of an unmirrored frontal photo. */
  side: 'left' | 'right' | 'center';
  pairCode: ZoneCode | null;
}

export const REGIONS = Object.keys(IS_PAIRED) as Region[];

export const isPaired = (region: Region): region is PairedRegion => IS_PAIRED[region];

export function zonesOfRegion(region: Region): ZoneDef[] {
  const shared = {
    region,
    nameKey: `catalog.regions.${region}`,
    paired: isPaired(region),
  } as const;
  if (!isPaired(region)) return [{ ...shared, code: region, side: 'center', pairCode: null }];
  return [
    { ...shared, code: `${region}Left`, side: 'left', pairCode: `${region}Right` },
    { ...shared, code: `${region}Right`, side: 'right', pairCode: `${region}Left` },
  ];
}

export const ZONES = Object.fromEntries(
  REGIONS.flatMap(zonesOfRegion).map(zone => [zone.code, zone]),
) as Record<ZoneCode, ZoneDef>;

export const ZONE_CODES = Object.keys(ZONES) as ZoneCode[];
