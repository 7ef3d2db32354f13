import { selectPractitioner } from '../../../src/store/account/selectors';
import { openStoredSessions } from '../../../src/store/sessions/thunks';
import { selectLanguage } from '../../../src/store/settings/slice';
import type { SessionView } from '../../../src/types/session';
import { createMemoryServices } from '../../support/memoryServices';
import { launchApp, type TestApp } from '../../support/testApp';
import storageV1 from './fixtures/storageV1.json';
import { getFilePaths, getHistory, getNotices, getQueueLength, listPatients } from './support';

function listImagePaths({ captures, projection }: SessionView) {
  const captureImages = Object.values(captures).flatMap(({ photo, thumbnail }) => [
    photo,
    thumbnail,
  ]);
  return [...captureImages, projection!.image, projection!.comparison].map(image => image.file);
}

// The fixture is the storage of installed apps. Never edit it: add a fixture for each new version.
describe('a device with format version 1', () => {
  let app: TestApp;
  let sessions: SessionView[];
  beforeEach(async () => {
    const services = createMemoryServices();
    services.setOnline(false);
    await services.tokens.write(storageV1.tokens);
    await services.storage.setMany(storageV1.entries);
    for (const path of storageV1.filePaths) services.files.contents.set(path, Buffer.from(path));
    app = await launchApp(services);
    const [{ id: patientId }] = listPatients(app);
    await app.runThunk(openStoredSessions(patientId));
    sessions = getHistory(app, patientId);
  });

  it('restores the profile', () => {
    expect(selectPractitioner(app.store.getState())?.name).toBe('Helena Prado');
  });

  it('restores the language', () => {
    expect(selectLanguage(app.store.getState())).toBe('pt');
  });

  it('restores one queued change of each of the six kinds', () => {
    expect(getQueueLength(app)).toBe(6);
  });

  it('restores the patients with their queued changes applied', () => {
    const details = { sex: 'female', phone: '555 0100', notes: 'Edited offline' };
    expect(listPatients(app)).toMatchObject([
      { name: 'Ana Souza', birthDate: '1985-03-07', details, waiting: true },
      { name: 'Bia Lima', waiting: true },
    ]);
  });

  it('restores the draft, queued and saved sessions', () => {
    const selections = [{ zoneCode: 'malarLeft' }, { zoneCode: 'malarRight' }];
    expect(sessions).toMatchObject([
      { place: 'draft', status: 'projected', selections, generationsLeft: 9 },
      { place: 'queued', status: 'projected', selections },
      { place: 'saved', status: 'saved', selections },
    ]);
  });

  it('resolves every image to its stored path', () => {
    expect(new Set(sessions.flatMap(listImagePaths))).toEqual(new Set(storageV1.filePaths));
  });

  it('deletes no image at launch', () => {
    expect(getFilePaths(app)).toEqual(storageV1.filePaths);
  });

  it('restores the notice and reports no corrupt record', () => {
    expect(getNotices(app)).toMatchObject([{ change: 'updatePatient', code: 'forbidden' }]);
  });
});
