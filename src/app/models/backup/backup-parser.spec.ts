import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBooks } from '#testing/arbitraries';
import { backup, book } from '#testing/records';
import { BackupParser } from './backup-parser';
import { BACKUP_FORMAT } from './backup-schema';

function booksIn(text, pieceSize = 1000) {
  const [bytes, parser, items] = [new TextEncoder().encode(text), new BackupParser(), []];
  for (let start = 0; start < bytes.length; start += pieceSize) {
    items.push(...parser.write(bytes.subarray(start, start + pieceSize)));
  }
  parser.end();
  return items.filter(({ key }) => key === 'books').map(({ value }) => value);
}

const good = JSON.stringify(backup({ books: [book(1)] }));

it('gives back every book, however the file is saved and cut into pieces', () => {
  const keyOrder = fc.shuffledSubarray(Object.keys(backup()), { minLength: 8 });
  fc.assert(
    fc.property(
      anyBooks,
      keyOrder,
      fc.nat(4),
      fc.boolean(),
      fc.integer({ min: 1, max: 300 }),
      (books, keys, indent, isWindows, size) => {
        const file = backup({ books });
        const text = JSON.stringify(
          { unknown: { books: [1] }, ...Object.fromEntries(keys.map((key) => [key, file[key]])) },
          null,
          indent,
        );
        expect(
          booksIn(isWindows ? `\ufeff${text.replaceAll('\n', '\r\n')}\r\n` : text, size),
        ).toEqual(books);
      },
    ),
  );
});

it('refuses a file that is cut off anywhere, as incomplete once it is known to be ours', () => {
  for (let length = 0; length < good.length; length++) {
    const start = good.slice(0, length);
    const isOurs = start.includes(`"${BACKUP_FORMAT}"`);
    expect(() => booksIn(start)).toThrow(isOurs ? 'backup.incomplete' : 'backup.notRecognized');
  }
});

it.each([
  ['an empty object', '{}'],
  ['a list', '[]'],
  ['text', 'title,author'],
  ['another format', JSON.stringify(backup({ format: 'other' }))],
  ['a missing list', JSON.stringify(backup({ covers: undefined }))],
  ['a list that is none', JSON.stringify(backup({ books: { a: book(1) } }))],
  ['a list given twice', good.replace('{', '{"books":[],')],
  ['two backups in one file', good + good],
  ['absurd nesting', good.replace('{', `{"x":${'['.repeat(40)}${']'.repeat(40)},`)],
])('refuses %s', (_, text) => expect(() => booksIn(text)).toThrow('backup.notRecognized'));

it('refuses an endless value before its end', () => {
  const parser = new BackupParser();
  parser.write(new TextEncoder().encode('{"x":"'));
  expect(() => parser.write(new Uint8Array(33 * 2 ** 20).fill(97))).toThrow('backup.notRecognized');
});

it('names a newer version, whatever else it has changed', () => {
  expect(() => booksIn(JSON.stringify(backup({ version: 99, books: {} })))).toThrow(
    'backup.newerVersion',
  );
});
