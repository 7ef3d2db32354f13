import { createElement, type ComponentType } from 'react';
import type { Camera } from '../../../src/services/camera/Camera';
import type { BrowserFiles } from '../services/browserFiles';
import { createAnalyser } from './analyser';
import { CameraControls } from './CameraControls';
import { createViewfinder } from './createViewfinder';
import { createSettings } from './settings';

/** The preview's camera, and its section of the dev panel. */
export function createBrowserCamera(files: BrowserFiles): {
  camera: Camera;
  Controls: ComponentType;
} {
  const settings = createSettings();
  const analyser = createAnalyser(files, settings);
  return {
    camera: { Viewfinder: createViewfinder(analyser, settings) },
    Controls: () => createElement(CameraControls, { settings, analyser }),
  };
}
