import { usePatient } from '../../../src/hooks/usePatient';
import { usePatientList } from '../../../src/hooks/usePatientList';
import { usePatientSuggestions } from '../../../src/hooks/usePatientSuggestions';
import { removePatient } from '../../../src/store/patients/thunks';
import { actAndFlush, renderHookWithServices } from '../../support/renderWithServices';
import { createMemoryServices } from '../../support/memoryServices';
import { signIn } from '../../../src/store/account/thunks';
import { launchApp, launchSignedInApp, type TestApp } from '../../support/testApp';
import { advanceTime, countRequests, setOnline, type SignedInApp } from './support';

jest.useFakeTimers();

const EMPTY_QUERY: string = '';

/** Writes the server's data; `app` is the device under test and starts with an empty cache. */
let otherDevice: SignedInApp;
let app: TestApp;

async function launchWithServerPatients(names: string[]) {
  otherDevice = await launchSignedInApp();
  const patientIds = await Promise.all(names.map(name => otherDevice.createPatient({ name })));
  app = await launchApp(createMemoryServices({}, otherDevice.services.server));
  await app.runThunk(signIn(otherDevice.credentials));
  return patientIds;
}

const getNames = (patients: { name: string }[]) => patients.map(({ name }) => name);

describe('usePatientList', () => {
  const NAMES = Array.from({ length: 45 }, (_, index) => `Patient ${index + 10}`);
  const renderList = () => renderHookWithServices(app, usePatientList, EMPTY_QUERY);

  it('loads 20, then 40, then 45 patients in name order', async () => {
    await launchWithServerPatients(NAMES.toReversed());
    const { result } = await renderList();
    for (const rowCount of [20, 40, 45]) {
      expect(getNames(result.current.patients)).toEqual(NAMES.slice(0, rowCount));
      await actAndFlush(() => result.current.loadMore());
    }
    expect(result.current.hasMore).toBe(false);
    expect(countRequests(app, 'listPatients')).toBe(3);
  });

  it('loads one page for repeated loadMore calls', async () => {
    await launchWithServerPatients(NAMES);
    const { result } = await renderList();
    const resumeResponse = app.services.network.pauseResponse('listPatients');
    await actAndFlush(() => result.current.loadMore());
    await actAndFlush(() => result.current.loadMore());
    expect(result.current.loadingMore).toBe(true);
    await actAndFlush(resumeResponse);
    expect(result.current.patients).toHaveLength(40);
  });

  it('retries a failed page on refresh', async () => {
    await launchWithServerPatients(NAMES);
    const { result } = await renderList();
    app.services.network.injectFault('listPatients', 'timeout');
    await actAndFlush(() => result.current.loadMore());
    await actAndFlush(() => result.current.refresh());
    expect(result.current.patients).toHaveLength(40);
  });

  it('reports failed, not an empty list, when the first page fails', async () => {
    await launchWithServerPatients(['Ana Souza']);
    app.services.network.injectFault('listPatients', 'server_error');
    const { result } = await renderList();
    expect(result.current).toMatchObject({ status: 'failed', patients: [] });
  });

  it('reloads the rows when the server rejects the sync cursor', async () => {
    await launchWithServerPatients(['Ana Souza']);
    const { result } = await renderList();
    app.services.network.injectFault('listChanges', 'invalid_request');
    const resumeRequest = app.services.network.pauseRequest('listChanges');
    await actAndFlush(() => void result.current.refresh());
    await actAndFlush(resumeRequest);
    await actAndFlush();
    expect(getNames(result.current.patients)).toEqual(['Ana Souza']);
  });

  it('searches cached and queued patients offline, ignoring case and accents', async () => {
    await launchWithServerPatients(['Zélia da Conceição', 'Bia Lima']);
    const { result, rerender } = await renderList();
    await actAndFlush(() => setOnline(app, false));
    await actAndFlush(() => app.createPatient({ name: 'Ângela Conceição' }));
    rerender('CONCEICAO');
    expect(getNames(result.current.patients)).toEqual(['Ângela Conceição', 'Zélia da Conceição']);
  });
});

describe('usePatientSuggestions', () => {
  beforeEach(() =>
    launchWithServerPatients(['Mariana', 'Ana Souza', 'Anita', 'André', 'Antônia', 'Ângela']),
  );

  async function renderSuggestions() {
    const { result, rerender } = await renderHookWithServices(
      app,
      usePatientSuggestions,
      EMPTY_QUERY,
    );
    return {
      getSuggestedNames: () => getNames(result.current),
      async typeText(text: string, pauseMs = 300) {
        rerender(text);
        await actAndFlush(() => advanceTime(pauseMs));
      },
    };
  }

  it('sends no request for one character', async () => {
    const { typeText } = await renderSuggestions();
    await typeText('a');
    expect(countRequests(app, 'suggestPatients')).toBe(0);
  });

  it('sends one request 300 ms after the last keystroke', async () => {
    const { typeText } = await renderSuggestions();
    await typeText('an', 299);
    await typeText('ana', 299);
    expect(countRequests(app, 'suggestPatients')).toBe(0);
    await actAndFlush(() => advanceTime(1));
    expect(app.services.network.getRequests('suggestPatients')).toMatchObject([{ args: ['ana'] }]);
  });

  it('returns the top five matches', async () => {
    const { typeText, getSuggestedNames } = await renderSuggestions();
    await typeText('an');
    expect(getSuggestedNames()).toEqual(['Ana Souza', 'André', 'Ângela', 'Anita', 'Antônia']);
  });

  it('keeps the newer suggestions when an older response arrives late', async () => {
    const { typeText, getSuggestedNames } = await renderSuggestions();
    const resumeResponse = app.services.network.pauseResponse('suggestPatients');
    await typeText('an');
    await typeText('ana');
    await actAndFlush(resumeResponse);
    expect(getSuggestedNames()).toEqual(['Ana Souza', 'Mariana']);
  });

  it('clears the suggestions as soon as the text is cleared', async () => {
    const { typeText, getSuggestedNames } = await renderSuggestions();
    await typeText('ana');
    await typeText('', 0);
    expect(getSuggestedNames()).toEqual([]);
  });
});

describe('usePatient', () => {
  it('loads the details after reconnecting', async () => {
    const [patientId] = await launchWithServerPatients(['Ana Souza']);
    await setOnline(app, false);
    const { result } = await renderHookWithServices(app, usePatient, patientId);
    expect(result.current.status).toBe('failed');
    await actAndFlush(() => setOnline(app, true));
    expect(result.current).toMatchObject({ status: 'ready', patient: { details: { sex: null } } });
  });

  it('returns null for a patient who was deleted on another device', async () => {
    const [patientId] = await launchWithServerPatients(['Ana Souza']);
    const { result } = await renderHookWithServices(app, usePatient, patientId);
    await otherDevice.runThunk(removePatient(patientId));
    await actAndFlush(() => result.current.reload());
    expect(result.current).toMatchObject({ status: 'ready', patient: null });
  });
});
