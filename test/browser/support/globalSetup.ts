import { buildStaticPreview } from '../../../dev/preview/staticPreview';

export default async function buildTestPreview() {
  // React logs its warnings in 'development' mode only.
  await buildStaticPreview('development');
}
