import { boundsOf, watermarkBox, zonePolygons } from '@semblante/domain';
import frontal from '../../../dev/samplePatient/frontal.json';
import { compare } from '../../../src/config/compare';
import { fitPhoto } from '../../../src/hooks/compare/fit';
import { getHandleTop } from '../../../src/hooks/compare/handlePosition';
import { NO_ZOOM, placeBox } from '../../../src/hooks/compare/zoom';

const LABEL_TOP = 60;

describe.each([
  { width: 320, height: 280 },
  { width: 320, height: 450 },
  { width: 375, height: 400 },
  { width: 390, height: 575 },
  { width: 820, height: 1110 },
])('in a $width x $height container', containerSize => {
  const fit = fitPhoto(frontal, containerSize);

  test.each([
    { name: 'lips', photoBox: boundsOf(zonePolygons(frontal.contours, frontal)!.lips) },
    { name: 'watermark', photoBox: watermarkBox(frontal) },
  ])('the handle does not overlap the $name', ({ photoBox }) => {
    const { y, height } = placeBox(fit, NO_ZOOM, photoBox);
    const handleTop = getHandleTop(frontal, fit, LABEL_TOP);
    const overlap = Math.min(handleTop + compare.handle, y + height) - Math.max(handleTop, y);
    expect(overlap).toBeLessThanOrEqual(0);
  });
});
