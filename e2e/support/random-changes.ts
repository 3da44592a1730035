// Every kind of change that a reader can make. Each typed value is unique, so it can be traced.
import { withStatus } from '#models/book/reading-dates';
import { saveRecords } from '#services/storage/row-writes';
import { readList } from '#services/storage/row-reads';
import { picture } from './node-app';

const { width, height, jpeg: base64 } = await picture();
const jpeg = new Uint8Array(Buffer.from(base64, 'base64')).buffer;
const now = () => new Date().toISOString();
const newId = () => crypto.randomUUID();
const COLLECTION_NAMES = ['Crime', 'crime', 'Poetry', 'Travel'];

function addCover(kind, id) {
  return { addCovers: [{ id, kind, width, height, addedAt: now(), jpeg, thumbnail: jpeg }] };
}

const without = (list = [], pick) => list.toSpliced(pick(list.map((_, at) => at)) ?? 0, 1);
const withFirst = (list, fields) => list?.map((item, at) => (at ? item : { ...item, ...fields }));

/** Each gives a `BookChange`. `typed` has a new text, photo id and year, and `pick` chooses. */
export const BOOK_CHANGES = {
  notes: ({ typed }) => ({ fields: { notes: typed.text } }),
  moreNotes: ({ book, typed }) => ({ fields: { notes: `${book.notes ?? ''}\n\n${typed.text}` } }),
  noNotes: () => ({ fields: { notes: null } }),
  shelf: ({ typed }) => ({ fields: { shelfLocation: typed.text } }),
  series: ({ typed, pick }) => ({ fields: { series: pick([[], [{ name: typed.text }]]) } }),
  rating: ({ pick }) => ({ fields: { rating: pick([null, 1, 5]) } }),
  progress: ({ pick }) => ({ fields: { progress: { page: pick([10, 20, 30]) } } }),
  status: ({ book, pick }) => ({
    fields: withStatus(
      book,
      pick(['unread', 'reading', 'read', 'stopped']),
      now(),
      pick([true, false]),
    ),
  }),
  reading: ({ book, typed }) => ({
    fields: {
      earlierReadings: [...book.earlierReadings, { startedAt: null, finishedAt: typed.year }],
    },
  }),
  noReading: ({ book, pick }) => ({
    fields: { earlierReadings: without(book.earlierReadings, pick) },
  }),
  quote: ({ book, typed }) => ({
    fields: { quotes: [...(book.quotes ?? []), { id: newId(), text: typed.text, addedAt: now() }] },
  }),
  otherQuote: ({ book, typed }) => ({
    fields: { quotes: withFirst(book.quotes, { text: typed.text }) },
  }),
  noQuote: ({ book, pick }) => ({ fields: { quotes: without(book.quotes, pick) } }),
  loan: ({ book, typed }) => ({
    fields: {
      loans: [
        ...(book.loans ?? []),
        { id: newId(), direction: 'lent', person: typed.text, since: now() },
      ],
    },
  }),
  returned: ({ book }) => ({ fields: { loans: withFirst(book.loans, { returnedAt: now() }) } }),
  photo: ({ typed }) => addCover('user_photo', typed.photoId),
  mainCover: ({ covers, pick }) => ({ fields: { mainCoverId: pick(covers)?.id ?? null } }),
  noCover: ({ covers, pick }) => ({ removeCoverIds: covers.length > 0 ? [pick(covers).id] : [] }),
  join: ({ file, pick }) => ({ joinCollectionIds: [pick(file.collections)?.id].filter(Boolean) }),
  leave: ({ file, pick }) => ({ leaveCollectionIds: [pick(file.collections)?.id].filter(Boolean) }),
};

function save({ database }, kind, isIt, record) {
  return database.write(async (db, info) => {
    const before = (await readList(db, kind)).find(isIt);
    await saveRecords(db, info, kind, [{ before, after: { ...before, ...record } }]);
  });
}

function withCollection(work) {
  return ({ app, file, pick }) =>
    file.collections[0] && work(app.collections, pick(file.collections).id, pick);
}

function unlessTaken(error) {
  if (error.key !== 'invalid.nameTaken') throw error;
}

/** The changes that are no edit of a book. */
export const OTHER_CHANGES = {
  newBook: ({ app, typed }) => app.books.create({ fields: { title: 'New', notes: typed.text } }),
  fetchedCover: ({ app, book, covers }) =>
    book && covers.length === 0 && app.books.update(book.id, addCover('fetched', newId())),
  newCollection: ({ app, pick }) =>
    app.collections.create(pick(COLLECTION_NAMES)).catch(unlessTaken),
  rename: withCollection((all, id, pick) =>
    all.rename(id, pick(COLLECTION_NAMES)).catch(unlessTaken),
  ),
  move: withCollection((all, id) => all.move(id, 0)),
  deleteCollection: withCollection((all, id) => all.deleteAll([id])),
  joinCollections: ({ app, file: { collections } }) =>
    collections[1] &&
    app.collections.merge([collections[0].id, collections[1].id], collections[1].name),
  goal: ({ app, pick }) =>
    save(app, 'goals', () => true, { year: 2026, books: pick([undefined, 12, 24]) }),
  dismissal: ({ app, typed }) =>
    save(app, 'dismissedWorks', () => false, { id: newId(), author: typed.text, titles: ['A'] }),
  keepBoth: ({ app }) =>
    save(app, 'keptPairs', () => false, { id: newId(), bookIds: [newId(), newId()] }),
};
