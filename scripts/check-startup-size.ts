// Angular's budgets count neither gzip nor the lazy chunks that every start loads.
import { readFileSync, rmSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const BUDGET_KB = 250;
const STATS = 'www/browser-stats.json';
/** Phones load their own part too. Ionic loads some helpers; to be safe, all of them count. */
const LOADED_AT_START = /src\/main\.ts$|startup\/phone\.ts$|@ionic\/core/;

interface Output {
  entryPoint?: string;
  imports: { path: string; kind: string }[];
}

const { outputs } = JSON.parse(readFileSync(STATS, 'utf8')) as { outputs: Record<string, Output> };
rmSync(STATS);

const files = new Set(
  Object.keys(outputs).filter((file) => LOADED_AT_START.test(outputs[file]?.entryPoint ?? '')),
);
for (const file of files) {
  for (const { path, kind } of outputs[file]?.imports ?? []) {
    if (kind === 'import-statement') files.add(path);
  }
}

const bytes = [...files].reduce(
  (sum, file) => sum + gzipSync(readFileSync(`www/${file}`)).length,
  0,
);
console.log(`JavaScript at start: ${(bytes / 1000).toFixed(1)} kB gzipped, of ${BUDGET_KB} kB.`);
if (files.size === 0 || bytes > BUDGET_KB * 1000) process.exitCode = 1;
