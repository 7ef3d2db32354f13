import { execFileSync } from 'node:child_process';
import { createFormats } from '../../src/config/formats';

describe('across all time zones, in Portuguese', () => {
  let distinctResults: { calendarDates: string[]; daysAtUtcMidnight: string[] };

  beforeAll(() => {
    const scriptPath = require.resolve('./printDateInEveryTimeZone');
    const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath, '1985-03-07']);
    distinctResults = JSON.parse(output.toString());
  });

  it('the calendar date 1985-03-07 is always 07/03/1985', () => {
    expect(distinctResults.calendarDates).toEqual(['07/03/1985']);
  });

  it('the day of an instant follows the device time zone', () => {
    expect(distinctResults.daysAtUtcMidnight).toEqual(['06/03/1985', '07/03/1985']);
  });
});

it.each([
  ['en', ['en-US'], '03/07/1985'],
  ['en', ['en-GB'], '07/03/1985'],
  ['en', ['pt-BR'], '03/07/1985'],
  ['es', ['en-US'], '07/03/1985'],
  ['pt', ['en-US'], '07/03/1985'],
  ['pt', ['pt-US'], '07/03/1985'],
] as const)(
  'formats 1985-03-07 in %s with device tags %j as %s',
  (language, deviceTags, expected) => {
    expect(createFormats(language, deviceTags).calendarDate('1985-03-07')).toBe(expected);
  },
);

it.each([
  ['percent', 0.5, 'en', '50%'],
  ['percent', 0.5, 'es', '50\u00a0%'],
  ['degrees', -39.6, 'pt', '-40°'],
  ['degrees', -0.4, 'pt', '0°'],
] as const)('formats %s %d in %s as %s', (formatName, value, language, expected) => {
  expect(createFormats(language, [])[formatName](value)).toBe(expected);
});
