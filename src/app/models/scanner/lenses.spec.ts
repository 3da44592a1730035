import { expect, it } from 'vitest';
import { lensAfter, lensNamed, rearLenses } from './lenses';

const cameras = (...labels) => labels.map((label) => ({ label, deviceId: label }));
const [MAIN, WIDE, MACRO] = [
  'camera2 0, facing back',
  'camera2 2, facing back',
  'camera2 10, facing back',
];
const lenses = rearLenses(cameras(MACRO, 'camera2 1, facing front', WIDE, MAIN));

it('puts Android’s main rear lens first, and leaves other systems their choice', () => {
  expect(lenses).toEqual(cameras(MAIN, WIDE, MACRO));
  expect(rearLenses(cameras('', 'Back Camera', 'Back Ultra Wide Camera'))).toEqual([]);
});

it('takes the main lens if the remembered one is gone', () => {
  expect(lensNamed(lenses, WIDE).label).toBe(WIDE);
  expect(lensNamed(lenses, 'camera2 7, facing back').label).toBe(MAIN);
});

it('goes round the lenses', () => {
  expect(['', WIDE, MACRO].map((label) => lensAfter(lenses, label).label)).toEqual([
    WIDE,
    MACRO,
    MAIN,
  ]);
});
