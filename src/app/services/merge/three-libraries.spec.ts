import { Copy, libraryIn } from '#testing/merging';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { BOOK_CHANGES, OTHER_CHANGES } from '#testing/random-changes';
import { backup, book, collection, link, TIME, uuid } from '#testing/records';

const SEEDS = [...Array(Number(process.env['MERGE_SEEDS'] ?? 8)).keys()];
const STEPS = 45;
const DAY = 86_400_000;
const CLOCK_ERRORS = [0, 3000, -DAY, 400 * DAY, -4000 * DAY];
const TYPED = /typed-\d+-|"1\d{3}"|-9000-\d{12}/g;

const typedIn = (value) => new Set(JSON.stringify(value ?? null).match(TYPED));

function without(ids, library) {
  const isOther = ({ id, bookId, collectionId }) =>
    !ids.some((one) => [id, bookId, collectionId].includes(one));
  return Object.values(library).map((records) => records.filter(isOther));
}

/** Three libraries, and what a witness knows of them without looking at any stamp. */
class History {
  devices = [];
  typed = new Set();
  /** Values that a later edit saw, or that stood in a conflict. */
  excused = new Set();
  /** Each change of a book, and each deletion with the changes that its device knew. */
  changes = [];
  deletions = [];
  count = 0;

  constructor(seed) {
    const [dice] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
    this.pick = (list) => list[dice.next().value % list.length];
  }

  newValues() {
    const number = ++this.count;
    const photoId = uuid(number).replace('-8000-', '-9000-');
    return { text: `typed-${number}-`, year: String(1000 + number), photoId };
  }

  noteChange(device, id) {
    device.known.add(this.changes.push(id) - 1);
  }

  /** It starts from a file of version 5: a copy of a common one, edited since, or one of its own. */
  async addDevice() {
    const clockError = this.pick(CLOCK_ERRORS);
    const first = this.pick([0, 0, 0, 10 * (this.devices.length + 1)]);
    const books = [book(first + 1), book(first + 2)];
    const device = { known: new Set(), files: [] };
    if (this.pick([true, false])) {
      const updatedAt = new Date(Date.parse(TIME) + 500 + clockError).toISOString();
      Object.assign(books[0], {
        [this.pick(['notes', 'publisher'])]: this.newValues().text,
        updatedAt,
      });
      this.noteChange(device, books[0].id);
    }
    const collections = [collection(first + 5, 'Crime')];
    const lists = { collections, bookCollections: [link(first + 1, first + 5)] };
    const file = backup({ version: 5, badges: [], dismissedWorks: [], books, ...lists });
    for (const value of typedIn(file)) this.typed.add(value);
    device.files.push({ file, known: new Set(device.known) });
    device.copy = await Copy.of(file, clockError);
    this.devices.push(device);
    await this.exportFrom(device);
  }

  async exportFrom(device) {
    device.file = await device.copy.file();
    device.files.push({ file: device.file, known: new Set(device.known) });
  }

  async change(device) {
    const { pick } = this;
    const { copy, file } = device;
    const one = pick(file.books);
    const covers = file.covers.filter(({ bookId }) => bookId === one?.id);
    const given = { app: copy.app, file, book: one, covers, pick, typed: this.newValues() };
    const kind = pick([
      'book',
      'book',
      'book',
      'book',
      'book',
      'other',
      'other',
      'deletion',
      'putBack',
    ]);
    if (kind === 'other' || !one) {
      await pick(Object.values(OTHER_CHANGES))(given);
    } else if (kind === 'book') {
      await copy.app.books.update(one.id, pick(Object.values(BOOK_CHANGES))(given));
      this.noteChange(device, one.id);
    } else if (kind === 'deletion') {
      await copy.app.books.deleteAll([one.id]);
      this.deletions.push({ id: one.id, known: new Set(device.known) });
    } else {
      const id = pick(file.deletions.filter((deletion) => deletion.kind === 'books'))?.id;
      if (id && (await copy.putBack(id))) this.noteChange(device, id);
    }
    await this.exportFrom(device);
    const [before, after] = [typedIn(file), typedIn(device.file)];
    for (const value of after) this.typed.add(value);
    for (const value of before) if (!after.has(value)) this.excused.add(value);
  }

  async merge(device, { file, known }, isRandom) {
    const choose = ({ mayKeepBoth }) =>
      isRandom
        ? this.pick([undefined, 'left', 'right', mayKeepBoth ? 'both' : undefined])
        : undefined;
    const preview = await device.copy.merge(file, { choose });
    for (const change of known) device.known.add(change);
    for (const { id, fields } of preview.conflicts) {
      const isWhole = fields.some(({ name }) => name === 'kept');
      const copies = [...file.books, ...device.file.books].filter((one) => one.id === id);
      for (const value of typedIn(isWhole ? copies : fields)) this.excused.add(value);
      this.noteChange(device, id);
    }
    // It brings back edits that no file has held, since they waited in Recently deleted.
    for (const { id } of preview.entries.returns) this.noteChange(device, id);
    await this.exportFrom(device);
    return preview;
  }

  /** Merges a file, and then that one or an older one of the same device again. */
  async meet(device) {
    const { files } = this.pick(this.devices);
    const at = this.pick([files.length - 1, this.pick([...files.keys()])]);
    await this.merge(device, files[at], true);
    const older = files[this.pick([at, this.pick([...Array(at + 1).keys()])])];
    // A file from before a deletion that did not hold knows more of that record than the deletion.
    const deletedSince = files
      .slice(files.indexOf(older) + 1, at + 1)
      .flatMap(({ file }) => file.deletions);
    const before = libraryIn(device.file);
    const survivorIds = [...before.books, ...before.collections]
      .map(({ id }) => id)
      .filter((id) => deletedSince.some((deletion) => deletion.id === id));
    const preview = await this.merge(device, older, false);
    expect(without(survivorIds, libraryIn(device.file))).toEqual(without(survivorIds, before));
    expect(preview.changesNothing || survivorIds.length > 0).toBe(true);
  }

  async allMeet() {
    const [a, b, c] = this.devices;
    for (const [to, from] of [
      [a, b],
      [a, c],
      [b, a],
      [c, a],
    ]) {
      await this.merge(to, from.files.at(-1), true);
    }
  }

  /** Whether the book was changed in a way that its last deletions had not seen. */
  mayBeAlive(id) {
    const changes = [...this.changes.keys()].filter((change) => this.changes[change] === id);
    const deletions = this.deletions.filter((deletion) => deletion.id === id);
    return deletions.every(({ known }) => changes.some((change) => !known.has(change)));
  }
}

afterEach(() => vi.useRealTimers());

it.each(SEEDS)('makes three libraries equal and loses nothing, in history %i', async (seed) => {
  let ids = 0;
  const scattered = () => uuid(((++ids * 7919) % 100_003) + 100);
  vi.spyOn(crypto, 'randomUUID').mockImplementation(scattered);
  const history = new History(seed);
  for (let count = 0; count < 3; count++) await history.addDevice();
  for (let step = 0; step < STEPS; step++) {
    const device = history.pick(history.devices);
    await (history.pick([0, 1, 2, 3]) ? history.change(device) : history.meet(device));
  }
  await history.allMeet();
  // A book that has come back from Recently deleted brings its own news.
  await history.allMeet();

  const [first, ...others] = history.devices.map(({ file }) => libraryIn(file));
  for (const other of others) expect(other).toEqual(first);
  const left = typedIn(first);
  const lost = [...history.typed].filter((one) => !left.has(one) && !history.excused.has(one));
  expect(lost).toEqual([]);
  expect(first.books.filter(({ id }) => !history.mayBeAlive(id))).toEqual([]);
});
