import fc from 'fast-check';
import { expect, it } from 'vitest';
import { angleAcrossBars, scanLines, toBars } from './scan-lines';

const SIDE = 200;

/** Stripes whose light falls to a third from left to right. */
function stripes(angle, period) {
  const values = new Float32Array(SIDE * SIDE).map((_, i) => {
    const [x, y] = [i % SIDE, Math.floor(i / SIDE)];
    const wave = Math.sin((2 * Math.PI * (x * Math.cos(angle) + y * Math.sin(angle))) / period);
    return (140 + 80 * wave) * (1 - x / (1.5 * SIDE));
  });
  return { values, width: SIDE, height: SIDE };
}

it('finds the angle of any bars to within two degrees', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -89, max: 89 }),
      fc.integer({ min: 4, max: 20 }),
      (degrees, period) => {
        const found = angleAcrossBars(stripes((degrees * Math.PI) / 180, period));
        expect(Math.abs((found * 180) / Math.PI - degrees)).toBeLessThan(2);
      },
    ),
  );
});

it('keeps every bar, from light into shadow', () => {
  const { data, width } = toBars(scanLines(stripes(0, 10), 0));
  const line = Array.from({ length: width }, (_, x) => (data[4 * (10 * width + x)] ? ' ' : '|'));
  expect(line.join('').match(/\|{15,}/g)).toHaveLength(SIDE / 10);
});
