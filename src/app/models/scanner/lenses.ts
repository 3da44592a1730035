export interface Lens {
  label: string;
  deviceId: string;
}

/** Android's own labels, in every language. Other systems choose a lens that can focus. */
const REAR_LENS = /^camera2? (\d+), facing back/;

function numberOf({ label }: Lens): number {
  return Number(REAR_LENS.exec(label)?.[1]);
}

/** The main one first: an auxiliary lens often cannot focus on a book. */
export function rearLenses(cameras: readonly Lens[]): Lens[] {
  const rear = cameras.filter(({ label }) => REAR_LENS.test(label));
  return rear.sort((a, b) => numberOf(a) - numberOf(b));
}

/** The one that the reader chose, or else the main one. An id may change with each start. */
export function lensNamed(lenses: readonly Lens[], label: string): Lens | undefined {
  return lenses.find((lens) => lens.label === label) ?? lenses[0];
}

export function lensAfter(lenses: readonly Lens[], label: string): Lens | undefined {
  const present = lensNamed(lenses, label);
  return present && lenses[(lenses.indexOf(present) + 1) % lenses.length];
}
