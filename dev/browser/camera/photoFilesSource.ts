import { isInWindow, YAW_WINDOWS } from '@semblante/domain';
import { sortBy } from 'lodash-es';
import type { FrameSource } from './frames';
import type { SettingsStore } from './settings';

/** Shows the chosen photo that fits the step, or else the one that comes nearest. */
export const photoFilesSource = (settings: SettingsStore): FrameSource => ({
  async next(angle) {
    const [best] = sortBy(
      settings.get().photos,
      ({ yawDeg }) => yawDeg === null || !isInWindow(angle, yawDeg),
      ({ yawDeg }) => Math.abs((yawDeg ?? Infinity) - YAW_WINDOWS[angle].ideal),
    );
    return best?.picture ?? null;
  },
});
