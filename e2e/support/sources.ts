import { sruXml } from './catalogues';

export const ISBN = '9780306406157';

export const crossrefReply = (...items) => ({ json: { message: { items } } });

export const openLibraryReply = (...editions) => ({
  json: {
    docs: editions.map((edition) => ({ author_name: ['Mira Kel'], editions: { docs: [edition] } })),
  },
});

export const sruReply = (...records) => ({ body: sruXml(...records), contentType: 'text/xml' });

export const SEA_GLASS = {
  DOI: '10.1000/x',
  title: ['Sea Glass'],
  author: [{ given: 'Ana', family: 'Ruiz' }],
  publisher: 'Acme',
  ISBN: ['9791032305690', ISBN],
  issued: { 'date-parts': [[2004]] },
};

const AUSTEN = { name: 'Austen, Jane', birth_year: 1775, death_year: 1817 };

export const gutendexBook = (id, title, fields = {}) => ({
  id,
  title,
  authors: [AUSTEN],
  languages: ['en'],
  media_type: 'Text',
  formats: { 'image/jpeg': `https://www.gutenberg.org/cache/epub/${id}/pg${id}.cover.medium.jpg` },
  ...fields,
});

export const gutendexReply = (results = [], next = null) => ({ json: { next, results } });

export const openLibraryAuthor = (fields = {}) => ({
  key: 'OL1A',
  name: 'Jane Austen',
  birth_date: 'December 16, 1775',
  death_date: 'July 18, 1817',
  ...fields,
});

export const openLibraryWork = (id, title, edition = {}, fields = {}) => ({
  key: `/works/OL${id}W`,
  title,
  author_key: ['OL1A'],
  author_name: ['Jane Austen'],
  editions: { docs: [{ title, language: ['eng'], ...edition }] },
  ...fields,
});

export const docsReply = (docs = [], numFound = docs.length) => ({ json: { numFound, docs } });

/** As a host that does not let a web page read its reply. */
export const UNREACHABLE = Symbol('unreachable');

export const never = () => new Promise(() => undefined);

/** Stands in for the remote services. A reply may be a function of the URL. Gives the requests. */
export async function fakeSources(page, replies = {}) {
  const {
    crossref = crossrefReply(),
    openLibrary = openLibraryReply(),
    details = { status: 404 },
    cover = { status: 404 },
    gutendex = gutendexReply(),
    people = docsReply(),
    works = docsReply(),
    dnb = sruReply(),
    bnf = sruReply(),
    bne = sruReply(),
  } = replies;
  const requests = [];
  for (const [pattern, reply] of [
    ['https://api.crossref.org/**', crossref],
    ['https://openlibrary.org/search.json?**', openLibrary],
    ['https://openlibrary.org/books/**', details],
    ['https://covers.openlibrary.org/**', cover],
    ['https://gutendex.com/books/?**', gutendex],
    ['https://www.gutenberg.org/**', cover],
    ['https://openlibrary.org/search/authors.json?**', people],
    ['https://openlibrary.org/search.json?author**', works],
    ['https://services.dnb.de/**', dnb],
    ['https://catalogue.bnf.fr/**', bnf],
    ['https://catalogo.bne.es/**', bne],
  ]) {
    await page.route(pattern, async (route) => {
      requests.push(route.request());
      const answer = typeof reply === 'function' ? await reply(route.request().url()) : reply;
      await (answer === UNREACHABLE ? route.abort() : route.fulfill(answer));
    });
  }
  return requests;
}
