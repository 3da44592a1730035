/** Keeps the equations solvable when two terms look alike. */
const DAMPING = 1.0001;

export function dot(a: Float64Array, b: Float64Array, length = a.length): number {
  let sum = 0;
  for (let i = 0; i < length; i++) sum += (a[i] ?? 0) * (b[i] ?? 0);
  return sum;
}

/** The weights with which the sum of the terms comes closest to the target. */
export function leastSquares(terms: Float64Array[], target: Float64Array): Float64Array {
  // Cholesky's factor of the normal equations. The target's row ends up half solved.
  const factor: { term: Float64Array; row: Float64Array }[] = [];
  const rowOf = (values: Float64Array): Float64Array => {
    const next = new Float64Array(terms.length);
    factor.forEach(({ term, row }, index) => {
      next[index] = (dot(values, term) - dot(next, row, index)) / (row[index] ?? 1);
    });
    return next;
  };
  for (const term of terms) {
    const row = rowOf(term);
    row[factor.length] = Math.sqrt(DAMPING * dot(term, term) - dot(row, row));
    factor.push({ term, row });
  }
  const weights = rowOf(target);
  for (const [index, { row }] of [...factor.entries()].reverse()) {
    const weight = (weights[index] ?? 0) / (row[index] ?? 1);
    for (let i = 0; i < index; i++) weights[i] = (weights[i] ?? 0) - weight * (row[i] ?? 0);
    weights[index] = weight;
  }
  return weights;
}
