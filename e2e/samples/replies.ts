import { readdirSync, readFileSync } from 'node:fs';

/** Real replies of the sources. They belong to others, so they are kept outside the project. */
export const SAMPLES = process.env['SAMPLES_DIR'] ?? '../shared/samples';
export const AUTHOR_SAMPLES = `${SAMPLES}/../author-samples`;
export const LIBRARY_SAMPLES = `${SAMPLES}/../library-samples`;

export const sample = (name, folder = SAMPLES) =>
  JSON.parse(readFileSync(`${folder}/${name}.json`, 'utf8'));

export const namesIn = (folder) =>
  readdirSync(folder).flatMap((file) => file.match(/^(.+)\.json$/)?.[1] ?? []);

export const librarySample = (name) => readFileSync(`${LIBRARY_SAMPLES}/${name}.xml`, 'utf8');
