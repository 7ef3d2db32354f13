// Runs as a child process: assigning process.env.TZ has no effect inside the Jest sandbox.
import { createFormats } from '../../src/config/formats';

const [date] = process.argv.slice(2);
const calendarDates = new Set<string>();
const daysAtUtcMidnight = new Set<string>();

for (const timeZone of Intl.supportedValuesOf('timeZone')) {
  process.env.TZ = timeZone;
  const formats = createFormats('pt', []);
  calendarDates.add(formats.calendarDate(date));
  daysAtUtcMidnight.add(formats.day(`${date}T00:00:00Z`));
}

console.log(
  JSON.stringify({
    calendarDates: [...calendarDates],
    daysAtUtcMidnight: [...daysAtUtcMidnight].sort(),
  }),
);
