import fc from 'fast-check';
import { httpsOrigin } from './httpsOrigin';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://Api.Example.com:443/\n', 'https://api.example.com'],
  ['https://192.0.2.7:8443/', 'https://192.0.2.7:8443'],
  ['https://[::1]:8443', 'https://[::1]:8443'],
])('reads %j as %s', (address, origin) => {
  expect(httpsOrigin(address)).toBe(origin);
});

it.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'http://localhost:8443',
  'https://',
  'https:api.example.com',
  'https://user:secret@api.example.com',
  'https://api.example.com/v1',
  'https://api.example.com?to=http://example.org',
  'https://api.example.com:70000',
  'https://api.example.com\nhttp://example.org',
])('refuses %j and names the setting', address => {
  expect(() => httpsOrigin(address)).toThrow(/SEMBLANTE_API_URL must be an https address/);
});

it('agrees with a standard URL parser on every host and port', () => {
  fc.assert(
    fc.property(fc.mixedCase(fc.domain()), fc.integer({ min: 1, max: 65_535 }), (host, port) => {
      const address = `https://${host}:${port}/`;
      expect(httpsOrigin(address)).toBe(new URL(address).origin);
    }),
    { seed: 5 },
  );
});
