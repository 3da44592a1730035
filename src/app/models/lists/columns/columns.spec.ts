import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readText } from '#testing/lists';
import { rolesOf } from './column-names';

const column = (name, cells, choices) =>
  readText(Papa.unparse([['Title', name], ...cells.map((cell) => ['Salt', cell])]), choices);
const values = (field, { books }) => books.map((book) => book[field]);
const many = (count, cell) => Array.from({ length: count }, (_, at) => cell(at));

it.each([
  ['Published Date', 'year'],
  ['Num Pages', 'pages'],
  ['Nb. de pages', 'pages'],
  ['Nombre de pages', 'pages'],
  ['Added Date', 'addedAt'],
  ['Started Reading', 'startedAt'],
  ['Finished Reading', 'finishedAt'],
  ['finishedReadingDate', 'finishedAt'],
  ['End', 'finishedAt'],
  ['Read Date', 'finishedAt'],
  ['Begonnen am', 'startedAt'],
  ['Commencé le', 'startedAt'],
  ['Fecha de fin', 'finishedAt'],
  ['Date de parution', 'year'],
  ['FechaPrimeraPublicacion', 'originalYear'],
  ['Original Year Published', 'originalYear'],
  ['Nom auteur', 'authors'],
  ["Nom de l'auteur", 'authors'],
  ['Author(s)', 'authors'],
  ['Prénom Auteur', 'givenName'],
  ['Titre du livre', 'title'],
  ['Language Code', 'language'],
  ['Rating out of 10', 'rating'],
  ['Average Rating', null],
  ['Number of Ratings', null],
  ['Original Title', null],
  ['Page Read', 'currentPage'],
  ['Current Page', 'currentPage'],
  ['Review Date', null],
  ['Purchase Date', 'acquiredAt'],
  ['List Price', null],
  ['Read Count', 'readCount'],
  ['Edition', null],
  ['Edición', null],
  ['Lecture', null],
  ['Date', null],
])('the name %s means %s', (name, role) => expect(rolesOf([name])).toEqual([role]));

describe('ratings', () => {
  it.each([
    ['Rating', ['9', '4'], [4.5, 2], 10],
    ['Note /20', ['18', '5'], [4.5, 1.5], 20],
    ['Note sur 20', ['4', '5'], [1, 1.5], 20],
    ['Bewertung (1-10)', ['10', '5'], [5, 2.5], 10],
    ['Score', ['80', '45'], [4, 2.5], 100],
    ['Note', ['0', '0', '0', '4'], [null, null, null, 4], 5],
    ['Note', ['14', '', '9,5'], [3.5, null, 2.5], 20],
    ['Rating', ['4', '5', '3', '45'], [4, 5, 3, null], 5],
    ['Rating', ['4.24', '3.98', '4.0'], [null, null, null], 5],
  ])('under %s, %j are %j', (name, cells, ratings, best) => {
    const result = column(name, cells);
    expect(values('rating', result)).toEqual(ratings);
    expect(values('notes', result).filter(Boolean)).toEqual([]);
    expect(result.preview.ratingScale.best).toBe(best);
  });

  it('take the reader’s scale where only the values suggest one', () => {
    expect(column('Rating /10', ['9']).preview.ratingScale.isOpen).toBe(false);
    expect(column('Rating', ['9', '4']).preview.ratingScale.isOpen).toBe(true);
    expect(values('rating', column('Rating', ['9', '4'], { ratingScale: 20 }))).toEqual([2.5, 1]);
  });
});

it('reads a wish, and a zero as no rating', () => {
  const plain = { rating: null, notes: null, collections: [] };
  expect(readText('Titre;Statut;Note\nA;Pense-bête;0\nB;A lire;0').books).toMatchObject([
    { ...plain, wishlist: true, owned: false },
    { ...plain, wishlist: false, owned: true },
  ]);
});

describe('names', () => {
  it.each([
    'Titre;Nom;Prénom\nSel;Ruiz;Ana',
    'Name;Vorname;Titel\nRuiz;Ana;Salz',
    'Título;Nombre;Apellidos\nSal;Ana;Ruiz',
    'Titre;Nom auteur\nSel;Ana Ruiz',
    'Name,Author\nSalt,Ana Ruiz',
    'Titre;Nom auteur;Prénom auteur;Nom auteur complet\nSel;Ruiz;Ana;Ana Ruiz',
    'Title,Author,"Author (Last, First)"\nSalt,Ana Ruiz,"Ruiz, Ana"',
  ])('are whole in %j', (text) =>
    expect(values('authors', readText(text))).toEqual([['Ana Ruiz']]),
  );

  it.each(['García Márquez, Gabriel José', 'Conan Doyle, Sir Arthur', 'Saint Aubin, Marie de'])(
    '%s is one author',
    (name) => expect(values('authors', column('Author', [name]))).toEqual([[name]]),
  );

  it('follow the order of their column', () => {
    const last = (cells) => column('Author', cells).books.at(-1).authors;
    expect(last(['Ruiz, Ana', 'Holm Berg, Jo Ann'])).toEqual(['Holm Berg, Jo Ann']);
    expect(last(['Ana Ruiz', 'Holm Berg, Jo Ann'])).toEqual(['Holm Berg', 'Jo Ann']);
    expect(last(['RUIZ Ana', 'KEL Mira', 'LINDT Jo'])).toEqual(['Jo LINDT']);
    expect(last(['Le Guin, Ursula K., Kel, Mira'])).toEqual(['Le Guin, Ursula K.', 'Kel, Mira']);
    expect(last(['JRR Tolkien'])).toEqual(['JRR Tolkien']);
  });

  it('give up their roles', () => {
    const { books } = readText(`Title,Author,Status,Illustrator
A,"Ida Venn (Translator), Mara Quill",Stopped,
B,"Jo Lind (Foreword), Homer, Ida Venn (Editor, Narrator)",,Ana Ruiz`);
    expect(books).toMatchObject([
      {
        authors: ['Mara Quill'],
        contributors: [{ name: 'Ida Venn', role: 'translator' }],
        readingStatus: 'stopped',
      },
      {
        authors: ['Homer', 'Jo Lind (Foreword)'],
        contributors: [
          { name: 'Ida Venn', role: 'editor' },
          { name: 'Ida Venn', role: 'narrator' },
          { name: 'Ana Ruiz', role: 'illustrator' },
        ],
      },
    ]);
  });
});

describe('collections', () => {
  it('do not come from other readers’ votes', () => {
    const result = column('genres', ['Fantasy|103;Magic|14', 'Abandoned|12']);
    expect(result.books).toMatchObject(Array(2).fill({ readingStatus: 'unread', collections: [] }));
    expect(result.preview.columns[1].role).toBeNull();
  });

  it.each(['Tags', 'Status'])('are a question where %s would give over 500', (name) => {
    const tags = many(501, (at) => `tag ${at}`);
    expect(column(name, tags.slice(1)).preview).toMatchObject({
      crowded: [],
      collectionCount: 500,
    });
    expect(column(name, tags).preview).toMatchObject({
      crowded: [{ column: 1, count: 501, isKept: false }],
      collectionCount: 0,
    });
    expect(column(name, tags, { keepsCollections: { 1: true } }).preview.collectionCount).toBe(501);
  });

  it('are 200 for a book at most', () => {
    const { books, preview } = column('Tags', [many(50_000, (at) => `tag ${at}`).join(', ')]);
    expect(books[0].collections).toHaveLength(200);
    expect(preview.remarks[0].causes).toEqual([
      { key: 'lists.tooManyTags', params: { limit: 200 } },
    ]);
  });
});

it('tells kinds of item from genres and bindings under "Type"', () => {
  expect(column('Type', ['Book', 'DVD', 'Film']).preview).toMatchObject({
    counts: { fresh: 1, unusable: 2 },
    otherItemCount: 2,
  });
  expect(column('Type', ['Roman', 'Musique', 'Histoire']).preview.collectionCount).toBe(3);
  expect(column('Type', ['Paperback']).preview.columns[1].role).toBe('format');
});

it.each(['Total', ''])('takes no scale from the sum in a last row named "%s"', (name) => {
  const result = readText(`Title,Rating\nSalt,4.5\nTide,1.5\n${name},6`);
  expect(values('rating', result)).toEqual([4.5, 1.5]);
});
