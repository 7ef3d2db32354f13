import { useState, type ReactElement } from 'react';
import { LOST_AT_DEG, type Analyser } from './analyser';
import { TURN_STEP_DEG } from './samplePatientSource';
import { useSetting, type CameraSettings, type SettingsStore } from './settings';

interface CameraControlsProps {
  settings: SettingsStore;
  analyser: Analyser;
}

export function CameraControls({ settings, analyser }: CameraControlsProps): ReactElement {
  const source = useSetting(settings, 'source');
  const simulatesFaceLoss = useSetting(settings, 'simulatesFaceLoss');
  return (
    <fieldset>
      <legend>Camera</legend>
      <label>
        Camera source
        <select
          value={source}
          onChange={event =>
            settings.set({ source: event.target.value as CameraSettings['source'] })
          }
        >
          <option value="sample">Sample patient</option>
          <option value="webcam">Webcam</option>
          <option value="photos">Photo files</option>
        </select>
      </label>
      {source === 'sample' && <TurnControl settings={settings} />}
      {source === 'photos' && <PhotoChooser settings={settings} analyser={analyser} />}
      <label>
        <input
          type="checkbox"
          checked={simulatesFaceLoss}
          onChange={event => settings.set({ simulatesFaceLoss: event.target.checked })}
        />
        Loses the face at {LOST_AT_DEG}°
      </label>
      <ErrorSelect settings={settings} />
    </fieldset>
  );
}

function ErrorSelect({ settings }: Pick<CameraControlsProps, 'settings'>): ReactElement {
  const simulatedError = useSetting(settings, 'simulatedError');
  return (
    <label>
      Simulated error
      <select
        value={simulatedError}
        onChange={event =>
          settings.set({ simulatedError: event.target.value as CameraSettings['simulatedError'] })
        }
      >
        <option value="none">None</option>
        <option value="noCamera">No camera</option>
        <option value="interrupted">Interruption</option>
        <option value="failed">Camera error</option>
        <option value="storageFull">Full disk</option>
      </select>
    </label>
  );
}

function TurnControl({ settings }: Pick<CameraControlsProps, 'settings'>): ReactElement {
  const manualYawDeg = useSetting(settings, 'manualYawDeg');
  return (
    <>
      <label>
        <input
          type="checkbox"
          checked={manualYawDeg === null}
          onChange={event => settings.set({ manualYawDeg: event.target.checked ? null : 0 })}
        />
        Turns by herself
      </label>
      <label>
        Head turn{manualYawDeg !== null && `: ${manualYawDeg}°`}
        <input
          type="range"
          min={-90}
          max={90}
          step={TURN_STEP_DEG}
          value={manualYawDeg ?? 0}
          onInput={event => settings.set({ manualYawDeg: event.currentTarget.valueAsNumber })}
        />
      </label>
    </>
  );
}

function PhotoChooser({ settings, analyser }: CameraControlsProps): ReactElement {
  const [report, setReport] = useState<string[]>([]);

  async function choose(files: File[]): Promise<void> {
    setReport(['Reading…']);
    const photos = await Promise.all(files.map(file => analyser.readFile(file).catch(() => null)));
    settings.set({ photos: photos.filter(photo => photo !== null) });
    setReport(
      photos.map((photo, index) => {
        const { name } = files[index];
        if (!photo) return `${name}: not a picture that this browser can open`;
        return `${name}: ${photo.yawDeg === null ? 'no face' : `${Math.round(photo.yawDeg)}°`}`;
      }),
    );
  }

  return (
    <>
      <label>
        Choose photos
        <input
          type="file"
          accept="image/*"
          multiple
          onChange={event => void choose([...(event.target.files ?? [])])}
        />
      </label>
      <small style={{ whiteSpace: 'pre-line' }}>{report.join('\n')}</small>
    </>
  );
}
