import { zonePolygons, type FacePhoto, type ZonePolygons } from '@semblante/domain';
import { useMemo } from 'react';

export function useZonePolygons(photo: FacePhoto | undefined): ZonePolygons | null {
  const { contours = null, width = 0, height = 0 } = photo ?? {};
  return useMemo(() => zonePolygons(contours, { width, height }), [contours, width, height]);
}
