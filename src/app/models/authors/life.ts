import type { Message } from '#models/text/message';

/** Years before the common era are negative. */
export interface Life {
  born: number | null;
  died: number | null;
}

const LONGEST_LIFE = 125;
const BEFORE_ERA = /^-\d|\bB\.? ?C|\bv\. ?Chr|\bav\. ?J|\ba\. ?C\b|\dBC/i;
const YEAR = /(?<!\d)(?:\d{3,4}(?!\d)|\d{1,2}(?=\W*(?:B\.? ?C|A\.? ?D|C\.? ?E|[vn]\. ?Chr)))/i;

/** Reads a date in free text, such as "8 October 1920", "1856?" or "ca. 428 B.C.". */
export function yearIn(date: string | null): number | null {
  const year = Number(YEAR.exec(date ?? '')?.[0]);
  return year ? (BEFORE_ERA.test(date ?? '') ? -year : year) : null;
}

/** Years that cannot be one life count as unknown. */
export function toLife(born: number | null, died: number | null): Life {
  if (born === null || died === null) return { born, died };
  // Catalogues name the era once: "428-348 B.C."
  const start = died < 0 ? -Math.abs(born) : born;
  const isPossible = died > start && died - start <= LONGEST_LIFE;
  return isPossible ? { born: start, died } : { born: null, died: null };
}

function describeYear(year: number): Message | string {
  // As text, since a number would get a thousands separator.
  return year < 0 ? { key: 'author.beforeEra', params: { year: String(-year) } } : String(year);
}

export function describeLife(life: Life | null): Message | null {
  const { born = null, died = null } = life ?? {};
  const params = { born: describeYear(born ?? 0), died: describeYear(died ?? 0) };
  if (born === null) return died === null ? null : { key: 'author.died', params };
  return { key: died === null ? 'author.born' : 'author.lived', params };
}
