import { fireEvent, screen, within } from '@testing-library/react-native';
import { removeSession } from '../../../src/store/sessions/thunks';
import { actAndFlush, pressControl } from '../../support/renderWithServices';
import {
  createCapturedDraft,
  getZoneCodesInState,
  getZonePaths,
  renderZonesScreen,
  tapPhoto,
  tapZone,
  type CapturedDraft,
} from './renderZonesScreen';

let draft: CapturedDraft;
let navigation: Awaited<ReturnType<typeof renderZonesScreen>>;

function getSession() {
  return draft.app.getSession(draft.sessionId)!;
}

beforeEach(async () => {
  draft = await createCapturedDraft();
});

describe('without selections', () => {
  beforeEach(async () => {
    navigation = await renderZonesScreen(draft);
  });

  it('disables Generate', () => {
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  it('saves a session that has photos only', async () => {
    await pressControl('button', 'Save session');
    expect(getSession().status).toBe('saved');
  });

  it("lists only the tapped zone's procedures, with their cautions", async () => {
    await tapZone('templeRight');
    expect(screen.getAllByRole('checkbox').map(row => row.props.accessibilityLabel)).toEqual([
      'HA volume filler. Vascular risk in this area',
      'Poly-L-lactic acid',
    ]);
  });

  it('highlights both sides of the tapped zone', async () => {
    await tapZone('malarRight');
    expect(getZoneCodesInState('active')).toEqual(['malarLeft', 'malarRight']);
  });

  it('ignores a tap far from every zone', async () => {
    await tapPhoto({ x: 0.5, y: 0.9 });
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('shows the error in the sheet when a selection cannot be stored', async () => {
    await tapZone('lips');
    draft.app.services.storage.isFull = true;
    await pressControl('checkbox', 'Lip filler');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save on this device/);
  });

  it('opens Capture at the angle chosen for a retake', async () => {
    await pressControl('button', 'Retake a photo');
    await pressControl('button', 'Right profile');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Capture',
      params: { sessionId: draft.sessionId, angle: 'rightProfile' },
    });
  });

  it('draws no zones when the photo cannot be decoded', () => {
    fireEvent(screen.getByLabelText('Frontal'), 'error');
    expect(getZonePaths()).toHaveLength(0);
  });

  it('draws the zones after the photo is reloaded', async () => {
    fireEvent(screen.getByLabelText('Frontal'), 'error');
    await pressControl('button', /could not be loaded/);
    expect(getZonePaths()).toHaveLength(26);
  });

  it('explains that the session was deleted', async () => {
    await actAndFlush(() => draft.app.runThunk(removeSession(draft.sessionId)));
    expect(screen.getByText('This session is no longer here')).toBeOnTheScreen();
  });
});

describe('with a malar filler selected', () => {
  beforeEach(async () => {
    await draft.app.toggleChoice(draft.sessionId);
    navigation = await renderZonesScreen(draft);
  });

  it('lists the region once in the summary bar', () => {
    const summaryBar = within(screen.getByLabelText('Chosen procedures'));
    expect(summaryBar.getByRole('button')).toHaveTextContent(/Malar region.*HA volume filler/);
  });

  it('opens the procedure sheet from the summary bar', async () => {
    await pressControl('button', /Malar region/);
    expect(screen.getByRole('checkbox', { name: 'HA volume filler' })).toBeChecked();
  });

  it('removes both tints when the other side is deselected', async () => {
    await tapZone('malarRight');
    await pressControl('checkbox', 'HA volume filler');
    expect(getZoneCodesInState('selected')).toEqual([]);
  });

  it('generates a projection and opens it', async () => {
    await pressControl('button', 'Generate');
    expect(getSession().status).toBe('projected');
    expect(navigation.getCurrentRoute()?.name).toBe('Projection');
  });

  it('opens an existing projection without using a generation', async () => {
    await actAndFlush(() => draft.app.generateProjection(draft.sessionId));
    await pressControl('button', 'View simulation');
    expect(getSession().generationsLeft).toBe(9);
    expect(navigation.getCurrentRoute()?.name).toBe('Projection');
  });

  it('opens Projection with the offline error when Generate is pressed offline', async () => {
    await actAndFlush(() => draft.app.services.setOnline(false));
    await pressControl('button', 'Generate');
    expect(getSession()).toMatchObject({ status: 'zoned', errorCode: 'offline' });
    expect(navigation.getCurrentRoute()?.name).toBe('Projection');
  });
});

describe('without contours', () => {
  async function selectChinFillerFromList() {
    await pressControl('button', 'Zone list');
    await pressControl('button', 'Chin');
    await pressControl('checkbox', 'Chin filler');
  }

  beforeEach(async () => {
    await draft.app.captureShot(draft.sessionId, 'frontal', { contours: null });
    navigation = await renderZonesScreen(draft);
  });

  it('shows the retake prompt instead of zones', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Zones unavailable – retake');
    expect(getZonePaths()).toHaveLength(0);
  });

  it('opens Capture at the frontal angle from the prompt', async () => {
    await pressControl('button', 'Retake the frontal photo');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Capture',
      params: { angle: 'frontal' },
    });
  });

  it('selects a procedure from the zone list', async () => {
    await selectChinFillerFromList();
    expect(getSession().selections).toMatchObject([
      { zoneCode: 'chin', procedureCode: 'chinFiller', polygon: null },
    ]);
  });

  it('tints a list selection once a retake provides contours', async () => {
    await selectChinFillerFromList();
    await actAndFlush(() => draft.app.captureShot(draft.sessionId, 'frontal'));
    expect(getZoneCodesInState('selected')).toEqual(['chin']);
  });
});

describe('after image consent is withdrawn', () => {
  beforeEach(async () => {
    navigation = await renderZonesScreen(draft);
    await actAndFlush(() => draft.app.updatePatient(draft.patientId, { imageConsentAt: null }));
  });

  it('removes the photo, Generate and Save session', () => {
    expect(screen.queryAllByLabelText(/^(Frontal|Generate|Save session)$/)).toHaveLength(0);
  });

  it('links to the patient form', async () => {
    await pressControl('button', 'Record consent');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PatientForm',
      params: { patientId: draft.patientId },
    });
  });
});
