import fc from 'fast-check';
import { normalizeName, searchByName, suggestByName } from './names';

const PROPERTY_OPTIONS = { seed: 1985, numRuns: 300 };
// A small alphabet produces many duplicate names and shared prefixes.
const nameArbitrary = fc.string({ unit: fc.constantFrom(...'aAâeÉcçnÑß ’´-'), maxLength: 6 });
const patientsArbitrary = fc.array(nameArbitrary, { size: 'medium' }).map(createPatients);

interface NamedPatient {
  id: string;
  name: string;
}

function createPatients(names: string[]): NamedPatient[] {
  return names.map((name, index) => ({ id: String(index), name }));
}

function getNames(patients: NamedPatient[]): string[] {
  return patients.map(patient => patient.name);
}

describe('normalizeName', () => {
  it('ignores case and Unicode composition', () => {
    const property = fc.property(nameArbitrary, name => {
      expect(normalizeName(name.toUpperCase().normalize('NFD'))).toBe(normalizeName(name));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('searchByName', () => {
  it.each([
    ['CONCEICAO', 'maria da conceição'],
    ['Jose\u0301', 'José'],
    ['santanna', 'Sant´Anna'],
    ["d'avila", 'D’Ávila'],
    ['munoz pena', 'Iñaki Muñoz-Peña'],
    ['souza ana', 'Ana Paula de Souza'],
    ['soren weiss', 'Søren Weiß'],
    ['\u202aAna Souza\u202c', 'Ana Souza'],
    ['(irma)', 'Carla <b>(irmã)</b> 💉'],
    ['%', 'Bia 50%'],
    ['_', 'bia_lima'],
  ])('matches %j only to %j', (text, name) => {
    const patients = createPatients(['Ana Maria Silva', name]);

    expect(getNames(searchByName(patients, text))).toEqual([name]);
  });

  it('sorts without regard to case or accents', () => {
    const patients = createPatients(['Zélia', 'Ângela', 'ana']);

    expect(getNames(searchByName(patients, ''))).toEqual(['ana', 'Ângela', 'Zélia']);
  });

  it('sorts by code point, like the PostgreSQL "C" collation', () => {
    const patients = createPatients(['Ana 💉', 'Ana \ufffd']);

    expect(getNames(searchByName(patients, ''))).toEqual(['Ana \ufffd', 'Ana 💉']);
  });

  it('sorts patients with the same name by id', () => {
    const [first, second] = createPatients(['Maria Silva', 'Maria Silva']);

    expect(searchByName([second, first], 'maria')).toEqual([first, second]);
  });

  it('returns a prefix of the full result for any limit', () => {
    const property = fc.property(patientsArbitrary, fc.nat(25), (patients, limit) => {
      const expected = searchByName(patients, 'a').slice(0, limit);
      expect(searchByName(patients, 'a', limit)).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same result for reversed input', () => {
    const property = fc.property(patientsArbitrary, patients => {
      const reversed = [...patients].reverse();
      expect(searchByName(reversed, '', 5)).toEqual(searchByName(patients, '', 5));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('suggestByName', () => {
  it('ranks a name prefix, then a word prefix, then a substring', () => {
    const patients = createPatients(['Mariana', 'Rita Ana', 'Adriana', 'Ana']);

    expect(getNames(suggestByName(patients, 'ana'))).toEqual([
      'Ana',
      'Rita Ana',
      'Adriana',
      'Mariana',
    ]);
  });

  it('returns at most five patients', () => {
    const patients = createPatients(Array(12).fill('Ana Souza'));

    expect(suggestByName(patients, 'an')).toHaveLength(5);
  });

  it.each(['', 'a', ' a ', 'a\u0301', 'a\u200b', '--'])(
    'returns nothing for the short text %j',
    text => {
      expect(suggestByName(createPatients(['Ana']), text)).toEqual([]);
    },
  );
});
