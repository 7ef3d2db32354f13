import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createBrowserCamera } from './camera';
import { DevPanel } from './panel/DevPanel';
import { openBrowserFiles } from './services/browserFiles';
import { createBrowserServices } from './services/browserServices';

async function main(): Promise<void> {
  // Shadows the setter, because React Navigation would title the window with route names.
  Object.defineProperty(document, 'title', { value: document.title, writable: true });
  const files = await openBrowserFiles();
  const { camera, Controls } = createBrowserCamera(files);
  const services = createBrowserServices(files, camera);
  createRoot(document.getElementById('app')!).render(<App services={services} />);
  createRoot(document.getElementById('panel')!).render(<DevPanel cameraControls={<Controls />} />);
}

void main();
