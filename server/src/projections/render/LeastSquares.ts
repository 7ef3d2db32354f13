/** Finds the coefficients by which features best predict a target, from weighted samples. */
export class LeastSquares {
  /** The caller fills this in before each `add`. */
  readonly features: Float64Array;
  /** The normal equations; each row ends with its right-hand side. */
  private readonly rows: Float64Array[];
  private totalWeight = 0;

  constructor(count: number) {
    this.features = new Float64Array(count);
    this.rows = Array.from({ length: count }, () => new Float64Array(count + 1));
  }

  add(target: number, weight: number): void {
    const { features, rows } = this;
    for (let i = 0; i < rows.length; i += 1) {
      const row = rows[i];
      const weighted = features[i] * weight;
      for (let j = i; j < rows.length; j += 1) row[j] += weighted * features[j];
      row[rows.length] += weighted * target;
    }
    this.totalWeight += weight;
  }

  /** `damping` pulls toward zero the coefficients that the samples say little about. */
  solve(damping: number): number[] {
    const count = this.rows.length;
    const rows = this.rows.map((row, i) => row.map((sum, j) => (j < i ? this.rows[j][i] : sum)));
    rows.forEach((row, i) => (row[i] += damping * (this.totalWeight + 1)));
    rows.forEach((pivot, i) => {
      for (const row of rows.filter(other => other !== pivot)) {
        const factor = row[i] / pivot[i];
        for (let j = i; j <= count; j += 1) row[j] -= factor * pivot[j];
      }
    });
    return rows.map((row, i) => row[count] / row[i]);
  }
}
