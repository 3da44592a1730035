import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { prepareZXingModule } from 'zxing-wasm/reader';
import { Sightings } from '#models/scanner/sightings';
import { readDrawing } from '#testing/barcode-drawings';
import { FrameDecoder } from './barcode-decoder';

const wasmBinary = readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary } });

it('reads most blurred drawings, and gives no drawing a wrong ISBN', { tags: 'long' }, async () => {
  const results = [];
  for (let seed = 0; seed < 100; seed++) {
    results.push(await readDrawing(seed, { FrameDecoder, Sightings }));
  }
  expect(results.filter(({ isWrong }) => isWrong)).toEqual([]);
  const blurred = results.filter(({ kind }) => kind === 'Blurred');
  expect(blurred.filter(({ isRight }) => isRight).length).toBeGreaterThan(blurred.length / 3);
});
