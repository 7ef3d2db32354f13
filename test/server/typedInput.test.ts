import {
  createHttpClient,
  createTestAccount,
  setUpTestStack,
  type TestAccount,
} from '../support/testServer';
import { buildPatient, buildRegistration, createPatient, getPatientNames } from './fixtures';

const NAME_WITH_MARKUP = 'Carla <b>(irmã)</b> 💉';
const stack = setUpTestStack();
let account: TestAccount;

const createPatients = (names: string[]) =>
  Promise.all(names.map(name => createPatient(account, { name })));
const getSuggestions = (query: string) => getPatientNames(account, '/patients/suggest', query);

beforeEach(async () => {
  account = await createTestAccount(stack);
});

describe('patient search', () => {
  it.each([
    ['CONCEICAO', '  maria  da conceição ', 'maria da conceição'],
    ['Jos\u00e9', 'Jose\u0301 Lins', 'Jos\u00e9 Lins'],
    ['santanna', 'Sant´Anna', 'Sant´Anna'],
    ["d'avila", 'D’Ávila', 'D’Ávila'],
    ['munoz pena', 'Iñaki Muñoz-Peña', 'Iñaki Muñoz-Peña'],
    ['souza ana', 'Ana Paula de Souza', 'Ana Paula de Souza'],
    ['%', 'Bia 100%', 'Bia 100%'],
    ['_', 'bia_lins', 'bia_lins'],
    ['<b>', NAME_WITH_MARKUP, NAME_WITH_MARKUP],
  ])('for %p finds the name %p, stored as %p', async (query, inputName, expectedName) => {
    await createPatients([inputName, 'Ana Reis']);

    expect(await getPatientNames(account, '/patients', query)).toEqual([expectedName]);
  });

  it('sorts names ignoring case and accents', async () => {
    await createPatients(['Zélia', 'Ângela', 'ana']);

    expect(await getPatientNames(account, '/patients')).toEqual(['ana', 'Ângela', 'Zélia']);
  });
});

describe('patient suggestions', () => {
  it('are the top five by name prefix, then word prefix, then substring', async () => {
    await createPatients(['Mariana', 'Adriana', 'Bia Ana', 'Ana', 'Anabela', 'Tatiana']);

    expect(await getSuggestions('ana')).toEqual([
      'Ana',
      'Anabela',
      'Bia Ana',
      'Adriana',
      'Mariana',
    ]);
  });

  it('start at two characters', async () => {
    await createPatients(['Ana']);

    expect(await getSuggestions('a')).toEqual([]);
    expect(await getSuggestions('an')).toEqual(['Ana']);
  });
});

describe('patient fields', () => {
  it.each([
    ['name', 'A', 'name_too_short'],
    ['name', '   ', 'required'],
    ['birthDate', '1990-02-31', 'date_invalid'],
    ['birthDate', '2999-01-01', 'date_in_future'],
    ['sex', 'F', 'invalid'],
  ])('%s %p is rejected with %s', async (field, input, expectedError) => {
    const response = await account.post('/patients', buildPatient({ [field]: input }));

    expect(response.outcome).toBe('400 invalid_request');
    expect(response.body.error.fields).toEqual({ [field]: expectedError });
  });

  it.each([
    ['phone', '(0xx11) 98765-4321 (mãe)', '(0xx11) 98765-4321 (mãe)'],
    ['phone', '', null],
    ['birthDate', '1985-03-07', '1985-03-07'],
    ['notes', "pasted\0 $1 ? ';-- \ud83d", "pasted $1 ? ';--"],
    ['imageConsentAt', '2026-03-01T09:00:00-03:00', '2026-03-01T12:00:00.000Z'],
  ])('%s %j is stored as %p', async (field, input, expected) => {
    const { id } = await createPatient(account, { [field]: input });

    expect((await account.get(`/patients/${id}`)).body[field]).toBe(expected);
  });
});

describe('credentials', () => {
  const DECOMPOSED_PASSWORD = 'coração12'.normalize('NFD');

  beforeAll(async () => {
    const overrides = { email: ' Dra.Ana@Example.com ', password: DECOMPOSED_PASSWORD };
    await createHttpClient(stack).post('/auth/register', buildRegistration(overrides));
  });

  it.each([
    ['an email with other casing and whitespace', 'DRA.ANA@example.com ', DECOMPOSED_PASSWORD],
    ['a password in another Unicode form', 'dra.ana@example.com', 'coração12'.normalize('NFC')],
  ])('match %s', async (_description, email, password) => {
    const response = await createHttpClient(stack).post('/auth/login', { email, password });

    expect(response.body).toMatchObject({ practitioner: { email: 'dra.ana@example.com' } });
  });
});

it('mail contains a name with markup and emoji as plain text', async () => {
  await account.put('/account', { name: NAME_WITH_MARKUP });

  await account.post('/auth/password-reset', { email: account.email });

  expect((await stack.inbox.next(account.email)).text).toContain(NAME_WITH_MARKUP);
});
