import { personNameSchema, searchByName, suggestByName, type Patient } from '@semblante/domain';
import fc from 'fast-check';
import { createTestAccount, setUpTestStack, type TestAccount } from '../support/testServer';
import { createPatient, getAllPages } from './fixtures';

const stack = setUpTestStack();
let account: TestAccount;
let patients: Patient[];

// A small alphabet makes names collide. It includes LIKE wildcards, the Knex placeholder, and
// characters that sort differently in UTF-8 and UTF-16.
const fragmentArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom('ana', 'Ân', 'mari', 'Zé', 'ß', ' ', '\u00a0') },
  { weight: 3, arbitrary: fc.constantFrom(...`%_\\?'´-.💉\ufffd\u0301`) },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }) },
);
const queryArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 3 });
const nameArbitrary = fc
  .string({ unit: fragmentArbitrary, maxLength: 5 })
  .filter(name => personNameSchema.safeParse(name).success);

const getIds = (rows: Patient[]) => rows.map(row => row.id);

beforeAll(async () => {
  account = await createTestAccount(stack);
  const names = fc.sample(nameArbitrary, { numRuns: 100, seed: 7 });
  patients = await Promise.all(names.map(name => createPatient(account, { name })));
});

it('GET /patients returns the same order as the offline searchByName', async () => {
  const property = fc.asyncProperty(queryArbitrary, async query => {
    const pages = await getAllPages(account, `/patients?q=${encodeURIComponent(query)}`);

    expect(getIds(pages.flat())).toEqual(getIds(searchByName(patients, query)));
  });

  await fc.assert(property, { numRuns: 60, seed: 11 });
});

it('GET /patients/suggest returns the same order as the offline suggestByName', async () => {
  const property = fc.asyncProperty(queryArbitrary, async query => {
    const response = await account.get(`/patients/suggest?q=${encodeURIComponent(query)}`);

    expect(getIds(response.body.items)).toEqual(getIds(suggestByName(patients, query)));
  });

  await fc.assert(property, { numRuns: 120, seed: 11 });
});
