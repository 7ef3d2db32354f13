import mapKeys from 'lodash-es/mapKeys';
import type { Contours } from 'react-native-vision-camera-face-detector';
import { contours as expectedContours } from '../../../../dev/samplePatient/frontal.json';
import { mockDevice, type MockDevice } from './mockDevice';
import { FACE, normalizeJson, renderViewfinder, setUpDevice } from './renderViewfinder';

const UPRIGHT_JPEG = { isUpright: true, format: 'jpg', quality: 90 };

function swapContourSides(contours: Contours): Contours {
  return mapKeys(contours, (_points, name) =>
    name.startsWith('LEFT') ? name.replace('LEFT', 'RIGHT') : name.replace('RIGHT', 'LEFT'),
  );
}

function throwDetectorError(): never {
  throw new Error('ML Kit internal error');
}

describe.each(['ios', 'android'] as const)('takeStill on %s', platform => {
  let viewfinder: Awaited<ReturnType<typeof renderViewfinder>>;
  beforeEach(async () => {
    setUpDevice(platform);
    viewfinder = await renderViewfinder();
  });

  it.each([
    { sensorSize: { width: 4032, height: 3024 }, expected: { width: 1536, height: 2048 } },
    { sensorSize: { width: 1600, height: 1200 }, expected: { width: 1200, height: 1600 } },
  ])(
    'writes an upright JPEG of $expected from a sensor of $sensorSize',
    async ({ sensorSize, expected }) => {
      mockDevice.sensorSize = sensorSize;
      await viewfinder.takeStill();
      expect(mockDevice.files.get('/private/photo.jpg')).toEqual({ ...UPRIGHT_JPEG, ...expected });
    },
  );

  it('writes an upright thumbnail', async () => {
    await viewfinder.takeStill();
    const expected = { ...UPRIGHT_JPEG, width: 300, height: 400 };
    expect(mockDevice.files.get('/private/thumbnail.jpg')).toEqual(expected);
  });

  it('returns the size of the written photo', async () => {
    expect(await viewfinder.takeStill()).toMatchObject({ width: 1536, height: 2048 });
  });

  it.each([1, 2])('returns %i detected faces as plain data', async faceCount => {
    mockDevice.faces = Array(faceCount).fill(FACE);
    const still = await viewfinder.takeStill();
    expect(normalizeJson(still.faces)).toEqual(mockDevice.faces);
  });

  it('returns contours in the format of the browser detector', async () => {
    const still = await viewfinder.takeStill();
    expect(normalizeJson(still.contours)).toEqual(expectedContours);
  });

  it('assigns contour sides by position, not by name', async () => {
    mockDevice.transformContours = swapContourSides;
    const still = await viewfinder.takeStill();
    expect(normalizeJson(still.contours)).toEqual(expectedContours);
  });

  it.each<[string, MockDevice['transformContours']]>([
    ['a list is missing', contours => ({ ...contours, RIGHT_EYE: undefined })],
    ['a list is truncated', contours => ({ ...contours, FACE: contours.FACE?.slice(1) })],
    ['the contour detector throws', throwDetectorError],
  ])('returns null contours when %s', async (_description, transformContours) => {
    mockDevice.transformContours = transformContours;
    const still = await viewfinder.takeStill();
    expect(still.contours).toBeNull();
  });

  it('returns null contours when options.contours is false', async () => {
    const still = await viewfinder.takeStill({ contours: false });
    expect(still.contours).toBeNull();
  });

  it('rejects with "storage_failed" when the disk is full', async () => {
    mockDevice.isDiskFull = true;
    await expect(viewfinder.takeStill()).rejects.toMatchObject({ code: 'storage_failed' });
  });

  it.each([false, true])('disposes every native object when isDiskFull is %s', async isDiskFull => {
    mockDevice.isDiskFull = isDiskFull;
    await Promise.allSettled([viewfinder.takeStill()]);
    expect(mockDevice.undisposedObjects.size).toBe(0);
  });
});
