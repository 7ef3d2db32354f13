import { newPatientSchema, patientChangesSchema, patientQuerySchema } from './patient';

const ID = '0b9f6c1e-5a77-4c0d-9d3e-2f1a8b7c6d5e';

describe('newPatientSchema', () => {
  it('accepts a patient with only an id and a name', () => {
    expect(newPatientSchema.parse({ id: ID, name: 'Ana' })).toEqual({ id: ID, name: 'Ana' });
  });

  it('requires a name', () => {
    const { error } = newPatientSchema.safeParse({ id: ID });

    expect(error?.issues).toMatchObject([{ path: ['name'], message: 'required' }]);
  });
});

describe('patientChangesSchema', () => {
  it.each([
    { phone: '(0xx11) 98765-4321 (mãe)' },
    { notes: 'Alergia:\n\n  - lidocaína' },
    { birthDate: '1985-03-07' },
    { imageConsentAt: null },
  ])('returns %j unchanged, with no other field', changes => {
    expect(patientChangesSchema.parse(changes)).toStrictEqual(changes);
  });

  it.each(['phone', 'notes'])('converts blank %s to null', fieldName => {
    expect(patientChangesSchema.parse({ [fieldName]: ' \n' })).toEqual({ [fieldName]: null });
  });

  it('omits fields that a client may not change', () => {
    expect(patientChangesSchema.parse({ id: ID, practitionerId: ID })).toEqual({});
  });
});

describe('patientQuerySchema', () => {
  it('defaults to the first page of all patients', () => {
    expect(patientQuerySchema.parse({})).toEqual({ q: '', limit: 20 });
  });

  it('rejects search text longer than 120 characters', () => {
    const { error } = patientQuerySchema.safeParse({ q: 'a'.repeat(121) });

    expect(error?.issues).toMatchObject([{ path: ['q'], message: 'search_too_long' }]);
  });
});
