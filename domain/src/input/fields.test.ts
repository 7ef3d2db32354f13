import fc from 'fast-check';
import { z } from 'zod';
import {
  fieldErrorsOf,
  freeTextSchema,
  idSchema,
  instantSchema,
  personNameSchema,
  singleLineSchema,
} from './fields';

const PROPERTY_OPTIONS = { seed: 1985, numRuns: 1000 };
const SPECIAL_CHARACTERS = ['e', ' ', '\n', '\0', '\u00a0', '\u0301', '\u200b', '\ud83d', '\udc89'];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...SPECIAL_CHARACTERS) }),
);

describe('personNameSchema', () => {
  it.each([
    ['trims and collapses spaces', '  maria  da conceição ', 'maria da conceição'],
    ['composes a combining accent', 'Jose\u0301', 'José'],
    [
      'replaces tabs, newlines and no-break spaces',
      'Ana\tPaula\u00a0de\nSouza',
      'Ana Paula de Souza',
    ],
    ['removes direction marks', '\u202aAna Souza\u202c', 'Ana Souza'],
    ['removes the object replacement character', 'Ana Souza\ufffc', 'Ana Souza'],
    ['replaces control characters', 'Ana\u0085Souza\u007f', 'Ana Souza'],
    ['preserves apostrophes', 'Sant´Anna D’Ávila', 'Sant´Anna D’Ávila'],
    ['preserves markup and emoji', 'Carla <b>(irmã)</b> 💉', 'Carla <b>(irmã)</b> 💉'],
    ['counts an emoji as one character', '💉'.repeat(120), '💉'.repeat(120)],
  ])('%s', (_description, input, expected) => {
    expect(personNameSchema.parse(input)).toBe(expected);
  });

  it.each([
    ['spaces only', 'required', '   '],
    ['invisible characters only', 'required', '\u200b\u200b'],
    ['one letter', 'name_too_short', 'A'],
    ['one letter with a combining accent', 'name_too_short', 'E\u0301'],
    ['121 letters', 'name_too_long', 'a'.repeat(121)],
  ])('rejects %s with %s', (_description, expectedError, input) => {
    expect(personNameSchema.safeParse(input).error?.issues[0].message).toBe(expectedError);
  });
});

describe.each([
  ['singleLineSchema', singleLineSchema],
  ['freeTextSchema', freeTextSchema],
])('%s', (_name, schema) => {
  it('is idempotent, so the server stores what the phone validated', () => {
    const property = fc.property(textArbitrary, input => {
      const parsed = schema.parse(input);
      expect(schema.parse(parsed)).toBe(parsed);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same text for composed and decomposed input', () => {
    const property = fc.property(textArbitrary, input => {
      expect(schema.parse(input.normalize('NFD'))).toBe(schema.parse(input.normalize('NFC')));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns no NUL or lone surrogate, which PostgreSQL cannot store', () => {
    const property = fc.property(textArbitrary, input => {
      expect(schema.parse(input) ?? '').not.toMatch(/\0|\p{Surrogate}/u);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('idSchema lower-cases a UUID', () => {
  const id = '0b9f6c1e-5a77-4c0d-9d3e-2f1a8b7c6d5e';

  expect(idSchema.parse(id.toUpperCase())).toBe(id);
});

describe('instantSchema', () => {
  it('converts an offset to UTC', () => {
    expect(instantSchema.parse('2026-03-07T22:30:00-03:00')).toBe('2026-03-08T01:30:00.000Z');
  });

  it.each(['2026-03-07', '2026-03-07T22:30:00', '2026-02-31T00:00:00Z', '0000-01-01T00:00:00Z'])(
    'rejects %s',
    input => {
      expect(instantSchema.safeParse(input).success).toBe(false);
    },
  );
});

describe('fieldErrorsOf', () => {
  it('keys the first error of a field by its dotted path', () => {
    const schema = z.object({ patient: z.object({ name: personNameSchema }) });

    const { error } = schema.safeParse({ patient: { name: '' } });

    expect(fieldErrorsOf(error!)).toEqual({ 'patient.name': 'required' });
  });

  it('replaces an untranslatable message with "invalid"', () => {
    const { error } = z.object({ id: idSchema }).safeParse({ id: '1' });

    expect(fieldErrorsOf(error!)).toEqual({ id: 'invalid' });
  });
});
