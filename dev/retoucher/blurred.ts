import { averaged, type Grid } from '../../server/src/projections/render/grid';

/** Close to a Gaussian blur whose sigma is that fraction of the picture's side. */
export function blurred(grid: Grid, sigma: number): Grid {
  const radius = Math.max(1, Math.round(sigma * grid.side * Math.sqrt(1.5) - 0.5));
  return averaged(averaged(grid, radius), radius);
}
