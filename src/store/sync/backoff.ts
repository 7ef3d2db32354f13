const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
// Phones that lost the server together should not all come back in the same instant.
const SPREAD = 0.25;

/** How long to wait after this many failures in a row. */
export const backoffMs = (failures: number): number =>
  Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) * (1 - SPREAD * Math.random());
