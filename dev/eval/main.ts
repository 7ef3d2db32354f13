import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openDetector } from './openDetector';
import { readingOf, type Reading } from './reading';
import { describeReading, summarize } from './summary';

function report(problem: string): void {
  console.error(problem);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean', default: false } },
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s eval:faces -- DIR [--json]');
  // npm runs scripts from the project's root, wherever the command was typed.
  const folder = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const files = (await readdir(folder)).filter(file => /^[^.].*\.jpe?g$/i.test(file)).sort();
  if (files.length === 0) throw new Error(`There is no JPEG in ${folder}.`);

  const detector = await openDetector();
  const readings: Reading[] = [];
  for (const file of files) {
    try {
      const still = await detector.detect(await readFile(path.join(folder, file)));
      const reading = readingOf(file, still);
      readings.push(reading);
      console.log(values.json ? JSON.stringify(reading) : describeReading(reading));
    } catch (error) {
      report(`${file} could not be read: ${(error as Error).message}`);
    }
  }
  await detector.close();
  if (!values.json && readings.length > 0) {
    console.log(['', ...summarize(readings, folder)].join('\n'));
  }
}

main().catch((error: Error) => report(error.message));
