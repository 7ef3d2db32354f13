import { birthDateSchema } from './calendarDate';

beforeAll(() => jest.useFakeTimers({ now: new Date('2026-06-15T12:00:00Z') }));
afterAll(() => jest.useRealTimers());

it.each([
  ['a past date', '1985-03-07'],
  ['a leap day', '2000-02-29'],
  ['the earliest date', '1900-01-01'],
  ['the current date at UTC+14', '2026-06-16'],
])('returns %s unchanged', (_description, input) => {
  expect(birthDateSchema.parse(input)).toBe(input);
});

it.each([
  ['1990-02-31', 'date_invalid'],
  ['1900-02-29', 'date_invalid'],
  ['1899-12-31', 'date_invalid'],
  ['07/03/1985', 'date_invalid'],
  ['1985-03-07T00:00:00Z', 'date_invalid'],
  ['2026-06-17', 'date_in_future'],
])('rejects %s with %s', (input, expectedError) => {
  expect(birthDateSchema.safeParse(input).error?.issues[0].message).toBe(expectedError);
});
