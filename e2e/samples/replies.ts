import { readFileSync } from 'node:fs';

/** Real replies of the two sources. They belong to others, so they are kept outside the project. */
export const SAMPLES = process.env['SAMPLES_DIR'] ?? '../shared/samples';

export const sample = (name) => JSON.parse(readFileSync(`${SAMPLES}/${name}.json`, 'utf8'));
