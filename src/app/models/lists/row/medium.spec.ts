import { expect, it } from 'vitest';
import { readText } from '#testing/lists';

function read(text) {
  const { books, preview } = readText(text);
  const causes = preview.remarks.flatMap((remark) => remark.causes.map(({ key }) => key));
  return { media: books.map(({ format, minutes }) => [format, minutes].join(' ').trim()), causes };
}

it.each([
  ['Title,Binding\nA,Mass Market Paperback\nB,Unknown Binding', ['paperback', '']],
  ['Title,Format\nA,digital\nB,audio', ['ebook', 'audiobook']],
  ['Title,book_format\nA,hardcover', ['hardcover']],
  ['Titel;Art;Dauer\nA;Hörbuch;9 Std. 5 Min.\nB;Gebunden;', ['audiobook 545', 'hardcover']],
  ['Title,Format,Audio Runtime\nA,Audio CD,09:05:00', ['audiobook 545']],
  ["Title,Length\nA,'8h 37m ", ['audiobook 517']],
  [
    'Title,Media,Binding,Duration in Seconds\nA,Audio,,25686\nB,Book,Paperback,60',
    ['audiobook 428', 'paperback'],
  ],
  ['Titel;Dauer (Stunden)\nA;9,5\nB;12\nC;0', ['audiobook 570', 'audiobook 720', '']],
  ['Title,Runtime (min)\nA,"1,250"', ['audiobook 1250']],
  ['Title,Length\nA,288\nB,120', ['', '']],
  ['Title,Length\nA,1.3 inches', ['']],
  ['Titre;Format;Durée\nA;15 x 21 cm;3 jours', ['']],
])('reads the format and length in %j', (text, media) => {
  expect(read(text)).toEqual({ media, causes: [] });
});

it('skips a film among the formats, and names a format that it does not know', () => {
  expect(read('Title,Media\nA,Paperback\nB,DVD\nC,Scroll')).toEqual({
    media: ['paperback', ''],
    causes: ['lists.isNoBook', 'lists.badCell'],
  });
});

it('does not guess whether a number is hours or minutes', () => {
  expect(read('Title,Runtime\nA,9:05\nB,12\nC,1:00')).toEqual({
    media: ['audiobook 545', '', 'audiobook 60'],
    causes: ['lists.noUnit'],
  });
});

it('leaves out a Goodreads audiobook’s pages where they may be its hours', () => {
  const text = `Title,Exclusive Shelf,Binding,Number of Pages
A,read,Audible Audio,19\nB,read,Audio CD,311\nC,read,ebook,19`;
  expect(readText(text).books.map(({ pageCount }) => pageCount)).toEqual([null, 311, 19]);
  expect(read(text)).toEqual({
    media: ['audiobook', 'audiobook', 'ebook'],
    causes: ['lists.hoursOrPages'],
  });
});

it('doubts that a book in another format is already here, unless it has its ISBN', () => {
  const library = readText('Title,ISBN,Format\nSalt,9780306406157,paperback\nTide,,').books;
  const text = 'Title,ISBN,Format\nSalt,,audio\nSalt,9780306406157,hardcover\nTide,,audio';
  const { books, preview } = readText(text, {}, library);
  expect(preview.matches.map(({ sameness }) => sameness)).toEqual(['perhaps', 'same', 'same']);
  expect(readText(text, {}, [...library, ...books]).books).toEqual([]);
});
