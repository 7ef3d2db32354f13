// Spelled out, because React Native's URL accepts anything and resolves paths wrongly.
const HTTPS_ORIGIN =
  /^https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::([1-9]\d{0,4}))?\/*$/i;
const DEFAULT_PORT = 443;
const HIGHEST_PORT = 65_535;

/** The server's address in its one canonical form. The build and the app both refuse any other. */
export function httpsOrigin(address: string | undefined): string {
  const parts = HTTPS_ORIGIN.exec(address?.trim() ?? '');
  const port = Number(parts?.[2] ?? DEFAULT_PORT);
  if (!parts || port > HIGHEST_PORT) {
    throw new Error(
      'SEMBLANTE_API_URL must be an https address with no path or login, such as ' +
        'https://api.example.com. Semblante sends nothing in the clear.',
    );
  }
  return `https://${parts[1].toLowerCase()}${port === DEFAULT_PORT ? '' : `:${port}`}`;
}
