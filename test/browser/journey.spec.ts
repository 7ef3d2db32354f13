import {
  ANGLES,
  ZONE_CODES,
  zonePolygons,
  ZONES,
  type Session,
  type ZoneCode,
} from '@semblante/domain';
import { randomUUID } from 'node:crypto';
import { fillRegistrationForm, submitRegistrationForm } from '../../dev/driver/accountSteps';
import type { AppDriver } from '../../dev/driver/AppDriver';
import { captureAllAngles } from '../../dev/driver/captureSteps';
import { addPatient } from '../../dev/driver/patientSteps';
import {
  generateProjection,
  getComparisonSlider,
  saveAndReviewSession,
} from '../../dev/driver/projectionSteps';
import { selectProcedure } from '../../dev/driver/zoneSteps';
import { createAuthenticatedClient } from '../../dev/sampleAccount/seedAccount';
import { expect, test } from './support/fixtures';
import { decodeGrayscale, type GrayscaleImage } from './support/grayscaleImage';
import { getChangedFraction } from './support/zoneDifference';

const SELECTED_ZONES: ZoneCode[] = ['malarLeft', 'malarRight', 'lips'];
// These border the malar zones, so the blend margin overlaps them.
const ADJACENT_REGIONS = ['crowsFeet', 'tearTrough', 'nasolabial'];

const credentials = { email: `${randomUUID()}@example.com`, password: 'coração12' };
const requestUrls: URL[] = [];
let savedSession: Session;
let beforeImage: GrayscaleImage;
let afterImage: GrayscaleImage;

async function runConsultation(app: AppDriver) {
  await fillRegistrationForm(app, credentials);
  await submitRegistrationForm(app);
  await addPatient(app, 'Ana Souza');
  await captureAllAngles(app);
  await selectProcedure(app, 'malarLeft', 'volumeFiller');
  await selectProcedure(app, 'lips', 'lipFiller');
  await generateProjection(app);
  await saveAndReviewSession(app);
  await getComparisonSlider(app).waitFor();
  await app.getButton('Back').click();
  await app.getText(/^Saved$/).waitFor();
}

function getFrontalCapture() {
  return savedSession.captures.find(({ angle }) => angle === 'frontal')!;
}

function getZonePolygons() {
  const frontal = getFrontalCapture();
  return zonePolygons(frontal.contours, frontal)!;
}

// One worker runs the consultation once, and each test asserts one of its results.
test.describe.configure({ mode: 'default' });

// `app` depends on `page`, which Playwright does not provide to `beforeAll`.
test.beforeAll(async ({ secondDevice: app, stack }) => {
  app.page.context().on('request', request => requestUrls.push(new URL(request.url())));
  app.page.on('websocket', socket => requestUrls.push(new URL(socket.url())));
  await runConsultation(app);

  const http = await createAuthenticatedClient(stack, '/auth/login', credentials);
  const downloadImage = async (url: string) =>
    decodeGrayscale((await http.get(url, { responseType: 'arraybuffer' })).data);
  const [patient] = (await http.get('/patients')).data.items;
  [savedSession] = (await http.get(`/patients/${patient.id}/sessions`)).data.items;
  beforeImage = await downloadImage(getFrontalCapture().imageUrl);
  afterImage = await downloadImage(savedSession.projection!.imageUrl);
});

test('the consultation saves all five angles', () => {
  expect(savedSession.captures.map(({ angle }) => angle).sort()).toEqual([...ANGLES].sort());
});

test('the consultation saves the selected zones', () => {
  const savedZones = savedSession.selections.map(({ zoneCode }) => zoneCode);

  expect(savedZones.sort()).toEqual([...SELECTED_ZONES].sort());
});

test('the projection changes the pixels of the selected zones', () => {
  const polygons = getZonePolygons();

  for (const zoneCode of SELECTED_ZONES) {
    const changedFraction = getChangedFraction(beforeImage, afterImage, polygons[zoneCode]);
    expect(changedFraction, zoneCode).toBeGreaterThan(0.25);
  }
});

test('the projection preserves the pixels of the other zones', () => {
  const polygons = getZonePolygons();
  const otherZones = ZONE_CODES.filter(
    code => !SELECTED_ZONES.includes(code) && !ADJACENT_REGIONS.includes(ZONES[code].region),
  );

  for (const zoneCode of otherZones) {
    const changedFraction = getChangedFraction(beforeImage, afterImage, polygons[zoneCode]);
    expect(changedFraction, zoneCode).toBeLessThan(0.03);
  }
});

test("every network request uses HTTPS to the app's own origin", ({ stack }) => {
  const networkUrls = requestUrls.filter(({ protocol }) => !['blob:', 'data:'].includes(protocol));
  const origins = new Set(networkUrls.map(({ origin }) => origin));

  expect([...origins]).toEqual([`https://${new URL(stack.origin).host}`]);
});
