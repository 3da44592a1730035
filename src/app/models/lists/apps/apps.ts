import { keyOf } from '../cells/keys';
import { splitItems, withoutFormulaGuard } from '../cells/own-notation';
import { CATALOG_APPS } from './catalog-apps';
import type { ListApp } from './list-app';
import { READING_APPS } from './reading-apps';

const OWN_EXPORT: ListApp = {
  name: 'Book Library',
  marks: [
    ['shelflocation', 'earlierreadings'],
    ['lengthinminutes', 'earlierreadings'],
  ],
  people: splitItems,
  collections: splitItems,
  unescape: withoutFormulaGuard,
};
const OTHER_APPS = [...READING_APPS, ...CATALOG_APPS];

export const APP_NAMES = OTHER_APPS.map(({ name }) => name);

export function appOf(header: readonly string[]): ListApp & Required<Pick<ListApp, 'collections'>> {
  const keys = header.map(keyOf);
  const app = [OWN_EXPORT, ...OTHER_APPS].find(({ marks }) =>
    marks.some((set) => set.every((key) => keys.includes(key))),
  );
  return { name: null, marks: [], collections: (text) => text.split(/[,;|\n]/), ...app };
}
