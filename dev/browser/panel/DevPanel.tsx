import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { SAMPLE_LOGIN } from '../../sampleAccount/login';
import {
  cameraPermissionToggle,
  networkToggle,
  type DeviceToggle,
} from '../services/deviceToggles';
import { ServerControls } from './ServerControls';

interface DevPanelProps {
  cameraControls: ReactNode;
}

function ToggleCheckbox({ label, toggle }: { label: string; toggle: DeviceToggle }): ReactElement {
  const isEnabled = useSyncExternalStore(toggle.subscribe, toggle.isEnabled);
  return (
    <label>
      <input type="checkbox" checked={isEnabled} onChange={() => toggle.setEnabled(!isEnabled)} />
      {label}
    </label>
  );
}

export function DevPanel({ cameraControls }: DevPanelProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <button aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
        Dev panel
      </button>
      <div>
        <fieldset>
          <legend>Sample login</legend>
          <p>{SAMPLE_LOGIN.email}</p>
          <p>{SAMPLE_LOGIN.password}</p>
        </fieldset>
        {cameraControls}
        <fieldset>
          <legend>Device</legend>
          <ToggleCheckbox label="Network" toggle={networkToggle} />
          <ToggleCheckbox label="Camera permission" toggle={cameraPermissionToggle} />
        </fieldset>
        <ServerControls />
      </div>
    </>
  );
}
