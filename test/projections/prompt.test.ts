import { promptFor } from '../../server/src/projections/prompt';
import { CATALOG_ENTRIES, createSelections } from '../support/samplePatient';

const SELECTIONS = [
  ...createSelections('malar', 'volumeFiller'),
  ...createSelections('temple', 'volumeFiller'),
  ...createSelections('lips', 'lipFiller'),
];

const CATALOG_PROMPTS = CATALOG_ENTRIES.map(({ region, procedureCode }) =>
  promptFor(createSelections(region, procedureCode)),
);

it('names each procedure with its regions', () => {
  const prompt = promptFor(SELECTIONS);

  expect(prompt).toContain('Hyaluronic acid volume filler on the temples and the cheekbones:');
  expect(prompt).toContain('Lip filler on the lips:');
});

it('names no region that is not selected', () => {
  expect(promptFor(SELECTIONS)).not.toMatch(/chin|jaw|nose|forehead|brow/);
});

it('requests a natural, subtle, illustrative result', () => {
  expect(promptFor(SELECTIONS)).toContain('natural, subtle, illustrative result');
});

it('requests the same person, skin tone and light', () => {
  expect(promptFor(SELECTIONS)).toMatch(/Keep the same person,.* skin tone,.* light,/);
});

it('is independent of the order of the selections', () => {
  expect(promptFor([...SELECTIONS].reverse())).toBe(promptFor(SELECTIONS));
});

it('is different for every catalog entry', () => {
  expect(new Set(CATALOG_PROMPTS).size).toBe(CATALOG_ENTRIES.length);
});

it('contains no tag or weighting syntax that a model server would interpret', () => {
  expect(CATALOG_PROMPTS.join(' ')).not.toMatch(/[<>()[\]{}]/);
});
