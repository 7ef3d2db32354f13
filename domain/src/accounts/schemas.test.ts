import fc from 'fast-check';
import {
  accountChangesSchema,
  credentialsSchema,
  registrationSchema,
  resetConfirmationSchema,
} from './schemas';

const VALID_INPUT = {
  name: 'Marina Costa',
  profession: 'dentist',
  email: 'marina@example.com',
  password: 'coração12',
  lgpdConsentVersion: '1',
  code: '048151',
};

describe.each([
  ['registrationSchema', registrationSchema],
  ['credentialsSchema', credentialsSchema],
  ['resetConfirmationSchema', resetConfirmationSchema],
])('%s', (_name, schema) => {
  it.each([
    [' Dra.Ana@Example.com ', 'dra.ana@example.com'],
    ['\u200eana+clinica@example.com.br\n', 'ana+clinica@example.com.br'],
  ])('normalizes the email %j', (email, expected) => {
    expect(schema.parse({ ...VALID_INPUT, email }).email).toBe(expected);
  });

  it.each([
    [' ', 'required'],
    ['ana@example', 'email_invalid'],
    ['ana@example,com', 'email_invalid'],
    ['ana@example.com, bia@example.com', 'email_invalid'],
  ])('rejects the email %j with %s', (email, message) => {
    const { error } = schema.safeParse({ ...VALID_INPUT, email });

    expect(error?.issues[0]).toMatchObject({ path: ['email'], message });
  });

  it('composes the combining accents of a password', () => {
    const password = 'corac\u0327a\u0303o12';

    expect(schema.parse({ ...VALID_INPUT, password }).password).toBe('coração12');
  });

  it('preserves the case and spaces of a password', () => {
    const password = ' Two  Words ';

    expect(schema.parse({ ...VALID_INPUT, password }).password).toBe(password);
  });

  it('accepts a password only up to the 72 bytes that bcrypt reads', () => {
    const unit = fc.constantFrom('a', 'ç', '€', '💉');
    const property = fc.property(fc.string({ unit, minLength: 20, maxLength: 36 }), password => {
      const { success } = schema.safeParse({ ...VALID_INPUT, password });
      expect(success).toBe(new TextEncoder().encode(password).length <= 72);
    });
    fc.assert(property, { seed: 1985, examples: [['ç'.repeat(36)], [`a${'ç'.repeat(36)}`]] });
  });
});

describe('registrationSchema', () => {
  it.each([
    ['password', 'coração', 'password_too_short'],
    ['password', 'a'.repeat(73), 'password_too_long'],
    ['profession', undefined, 'required'],
    ['lgpdConsentVersion', undefined, 'required'],
    ['lgpdConsentVersion', '0', 'required'],
  ])('rejects %s=%j with %s', (fieldName, value, message) => {
    const { error } = registrationSchema.safeParse({ ...VALID_INPUT, [fieldName]: value });

    expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });

  it('defaults locale to "system"', () => {
    expect(registrationSchema.parse(VALID_INPUT).locale).toBe('system');
  });
});

describe('resetConfirmationSchema', () => {
  it.each(['048 151', '048-151', ' 048151\n'])('reads the code %j as 048151', code => {
    expect(resetConfirmationSchema.parse({ ...VALID_INPUT, code }).code).toBe('048151');
  });

  it.each([
    ['code', '48151', 'code_invalid'],
    ['code', 'O48151', 'code_invalid'],
    ['password', 'coração', 'password_too_short'],
  ])('rejects %s=%j with %s', (fieldName, value, message) => {
    const { error } = resetConfirmationSchema.safeParse({ ...VALID_INPUT, [fieldName]: value });

    expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

it('accountChangesSchema omits the email, password and consent version', () => {
  expect(accountChangesSchema.parse(VALID_INPUT)).toEqual({
    name: 'Marina Costa',
    profession: 'dentist',
  });
});
