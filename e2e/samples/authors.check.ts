import { expect, it } from 'vitest';
import { NOTHING_FOUND } from '#models/authors/findings';
import { addGutendexPage } from '#models/authors/gutendex';
import { readPeople } from '#models/authors/open-library-people';
import { addOpenLibraryPage } from '#models/authors/open-library-works';
import { toProfile } from '#models/authors/profile';
import { AUTHOR_SAMPLES, namesIn, sample } from './replies';

const queryFor = (name, language = 'en', title = 'Unlisted') => ({
  name,
  language,
  book: { title, publishedYear: null },
});

function shown(findings, query) {
  const { life, works } = toProfile([findings], query, true);
  return { ...life, titles: works.map(({ fields }) => fields.title) };
}

function fromGutendex(page, ...about) {
  const query = queryFor(...about);
  return shown(addGutendexPage(NOTHING_FOUND, page, query), query);
}

function fromOpenLibrary(page, name, language) {
  const query = queryFor(name, language);
  const known = readPeople({ docs: [{ key: 'OL1A', name }] }, query, []);
  return shown(addOpenLibraryPage(known, page, query), query).titles;
}

const CHECKS = {
  'gutendex-search-dickens'(page) {
    expect(fromGutendex(page, 'Charles Dickens')).toEqual({
      born: 1812,
      died: 1870,
      titles: ['A Tale of Two Cities', 'Great Expectations'],
    });
  },
  'gutendex-odisea-es'(page) {
    expect(fromGutendex(page, 'Homer', 'es')).toEqual({
      born: -750,
      died: -650,
      titles: ['La Odisea'],
    });
    expect(fromGutendex(page, 'Homer', 'en').titles).toEqual([]);
    expect(fromGutendex(page, 'Luis Segalá y Estalella', 'es').titles).toEqual([]);
  },
  'gutendex-popular-page1'(page) {
    for (const [name, born, titles] of [
      ['E.M. Forster', 1879, ['A Room with a View']],
      ['Elizabeth von Arnim', 1866, ['The Enchanted April']],
      ['Richard Wagner', 1813, ['My Life']],
      ['Auguste Maquet', 1813, ['Twenty years after']],
      ['Oscar Wilde', 1854, ['The Picture of Dorian Gray', 'The Importance of Being Earnest']],
    ]) {
      expect(fromGutendex(page, name)).toMatchObject({ born, titles });
    }
    expect(
      fromGutendex(page, 'Tobias Smollett', 'en', 'The Adventures of Roderick Random'),
    ).toMatchObject({ born: 1721, titles: { length: 3 } });
    expect(fromGutendex(page, 'Mary Shelley', 'en', 'Frankenstein').born).toBe(1797);
  },
  'ol-authors-frank-herbert'({ reply }) {
    const born = (title, credits = []) => {
      const query = queryFor('Frank Herbert', 'en', title);
      return shown(readPeople(reply, query, credits), query).born;
    };
    expect(born('Dune')).toBe(1920);
    expect(born('Die Verfassungsmäßigkeit des Nachhaftungsbegrenzungsgesetzes')).toBe(1969);
    expect(born('Whipping Star')).toBeUndefined();
    expect(born('Whipping Star', [{ id: 'OL79034A', name: 'Frank Herbert' }])).toBe(1920);
  },
  'ol-works-author-key-herbert'(page) {
    // It was recorded without editions, so no work is known to be in English.
    expect(fromOpenLibrary(page, 'Frank Herbert', 'en')).toEqual([]);
    const docs = page.reply.docs.map((work) => ({
      ...work,
      editions: { docs: [{ language: ['eng'] }] },
    }));
    const titles = fromOpenLibrary({ ...page, reply: { docs } }, 'Frank Herbert', 'en');
    expect(titles.slice(0, 3)).toEqual(['Dune', 'Dune Messiah', 'Children of Dune']);
    expect(new Set(titles.map((title) => title.toLowerCase())).size).toBe(titles.length);
    expect(titles.join('\n')).not.toMatch(/Boxed|Audio|Cassette|Medallion|^Frank Herbert$/m);
  },
  'ol-works-author-key-lang-es'(page) {
    expect(fromOpenLibrary(page, 'Suzanne Collins', 'es')).toEqual([
      'Los juegos del hambre',
      'En llamas',
      'Balada de pájaros cantores y serpientes',
      'Sinsajo',
      'Las Tierras Bajas',
      'GREGOR Y LA PROFECIA DE LA DESTRUCCION',
      'Gregor',
      'Un año en la selva',
      'Amanecer de la Cosecha',
    ]);
  },
};

it.each(namesIn(AUTHOR_SAMPLES))('reads %s', (name) =>
  CHECKS[name]({
    url: 'https://source.example/',
    reply: sample(name, AUTHOR_SAMPLES),
    arrivedAt: 0,
  }),
);
