import { screen } from '@testing-library/react-native';
import { createCaptureFixture, type CaptureFixture } from './renderCaptureScreen';

const GHOST_SWITCH_NAME = 'Overlay the last visit’s photo';

describe('when the last visit’s photo is only on the server', () => {
  let fixture: CaptureFixture;

  beforeEach(async () => {
    fixture = await createCaptureFixture(['frontal']);
    await fixture.app.saveSession(await fixture.app.createDraft(fixture.patientId));
    fixture.services.files.contents.clear();
  });

  it('offers the ghost after the download', async () => {
    await fixture.renderScreen();
    expect(screen.getByRole('switch', { name: GHOST_SWITCH_NAME })).toBeChecked();
  });

  it('draws no load error over the camera offline', async () => {
    fixture.services.setOnline(false);
    await fixture.renderScreen();
    expect(screen.queryByText(/could not be loaded/, { includeHiddenElements: true })).toBeNull();
  });
});
