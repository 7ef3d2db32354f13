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
  const losesFace = useSetting(settings, 'losesFace');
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
          checked={losesFace}
          onChange={event => settings.set({ losesFace: event.target.checked })}
        />
        Loses the face at {LOST_AT_DEG}°
      </label>
    </fieldset>
  );
}

function TurnControl({ settings }: Pick<CameraControlsProps, 'settings'>): ReactElement {
  const turnDeg = useSetting(settings, 'turnDeg');
  return (
    <>
      <label>
        <input
          type="checkbox"
          checked={turnDeg === null}
          onChange={event => settings.set({ turnDeg: event.target.checked ? null : 0 })}
        />
        Turns by herself
      </label>
      <label>
        Head turn{turnDeg !== null && `: ${turnDeg}°`}
        <input
          type="range"
          min={-90}
          max={90}
          step={TURN_STEP_DEG}
          value={turnDeg ?? 0}
          onInput={event => settings.set({ turnDeg: event.currentTarget.valueAsNumber })}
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
