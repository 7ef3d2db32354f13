import path from 'node:path';
import which from 'which';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const APP_FOLDERS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/snap/bin/chromium',
  path.win32.join('C:', 'Program Files', 'Google', 'Chrome', 'Application', 'chrome.exe'),
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const candidate of CHROMIUM_PATH ? [CHROMIUM_PATH] : [...COMMANDS, ...APP_FOLDERS]) {
    const found = which.sync(candidate, { nothrow: true });
    if (found) return found;
  }
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}

/** `spkiHash` names the one key that this browser trusts beyond the system's. */
export function launchOptions(spkiHash?: string): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--no-default-browser-check',
      // The face detector needs WebGL, also where there is no GPU.
      '--enable-unsafe-swiftshader',
      ...(spkiHash ? [`--ignore-certificate-errors-spki-list=${spkiHash}`] : []),
      // Chromium refuses to start its sandbox as root.
      ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    ],
  };
}
