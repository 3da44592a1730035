import type { Counts } from '#models/backup/backup-checker';
import type { Message } from '#models/text/message';
import type { Replacement } from '#services/backup/backup-import';
import type { Language } from '#services/settings/language';

const REPLACING = {
  empty: 'backup.replacesEmpty',
  kept: 'backup.replacesKept',
  noRoom: 'backup.replacesForGood',
};

function summary({ books, collections, covers }: Counts): Message {
  return {
    key: 'backup.summary',
    params: {
      books: { key: 'library.count', params: { count: books } },
      collections: { key: 'collections.count', params: { count: collections } },
      covers: { key: 'covers.count', params: { count: covers } },
    },
  };
}

/** The counts on both sides, and what each answer would do. */
export function importQuestion(
  { current, incoming, exportedAt, oldLibrary }: Replacement,
  language: Language,
): Message {
  return {
    key: current ? 'backup.mergeOrReplace' : 'backup.replaceMessage',
    params: {
      current: current ? summary(current) : { key: 'errors.cannotRead' },
      incoming: summary(incoming),
      backup: exportedAt
        ? { key: 'backup.dated', params: { day: language.day(exportedAt) } }
        : { key: 'backup.undated' },
      replacing: { key: REPLACING[oldLibrary] },
    },
  };
}
