import axios from 'axios';
import fc from 'fast-check';
import { guardOrigin } from './guardOrigin';

const ORIGIN = 'https://api.example.com';
const PIECES = [
  ORIGIN,
  'http:',
  'https:',
  'example.org',
  ':8443',
  '%2f',
  '..',
  ...'//\\@.#? \t\n。',
];
const trickyAddress = fc
  .tuple(fc.constantFrom('', '/', ORIGIN), fc.array(fc.constantFrom(...PIECES), { maxLength: 5 }))
  .map(parts => parts.flat().join(''));

it('lets no address through that a standard parser reads as another origin', async () => {
  const http = axios.create({
    adapter: async config => ({ status: 200, statusText: '', headers: {}, data: '', config }),
  });
  guardOrigin(http, ORIGIN);
  const outcomes = new Set<string>();

  for (const address of fc.sample(trickyAddress, { seed: 5, numRuns: 1000 })) {
    const reached = http.get(address).then(({ config }) => new URL(config.url!).origin);
    outcomes.add(await reached.catch(error => error.code));
  }

  expect(outcomes).toEqual(new Set([ORIGIN, 'insecure_url']));
});
