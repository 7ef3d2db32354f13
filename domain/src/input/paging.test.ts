import { pageQuerySchema } from './paging';

it('defaults limit to 20', () => {
  expect(pageQuerySchema.parse({}).limit).toBe(20);
});

it('converts a query string limit to a number', () => {
  expect(pageQuerySchema.parse({ limit: '50' }).limit).toBe(50);
});

it.each(['0', '51', '2.5', 'ten'])('rejects limit=%s', limit => {
  expect(pageQuerySchema.safeParse({ limit }).success).toBe(false);
});
