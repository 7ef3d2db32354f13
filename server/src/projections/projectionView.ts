import type { Projection } from '@semblante/domain';
import type { ProjectionRow } from '../database/tables';

export function toProjection({ id, session_id, model, generative }: ProjectionRow): Projection {
  const path = `/sessions/${session_id}/projections/${id}`;
  return {
    id,
    status: 'ok',
    imageUrl: `${path}/image`,
    comparisonUrl: `${path}/comparison`,
    model,
    generative,
  };
}
