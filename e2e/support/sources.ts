export const ISBN = '9780306406157';

export const crossrefReply = (...items) => ({ json: { message: { items } } });

export const openLibraryReply = (...editions) => ({
  json: {
    docs: editions.map((edition) => ({ author_name: ['Mira Kel'], editions: { docs: [edition] } })),
  },
});

export const SEA_GLASS = {
  DOI: '10.1000/x',
  title: ['Sea Glass'],
  author: [{ given: 'Ana', family: 'Ruiz' }],
  publisher: 'Acme',
  ISBN: ['9791032305690', ISBN],
  issued: { 'date-parts': [[2004]] },
};

export const never = () => new Promise(() => undefined);

/** Stands in for the remote services. A reply may be a function of the URL. Gives the requests. */
export async function fakeSources(page, replies = {}) {
  const {
    crossref = crossrefReply(),
    openLibrary = openLibraryReply(),
    details = { status: 404 },
    cover = { status: 404 },
  } = replies;
  const requests = [];
  for (const [pattern, reply] of [
    ['https://api.crossref.org/**', crossref],
    ['https://openlibrary.org/search.json?**', openLibrary],
    ['https://openlibrary.org/books/**', details],
    ['https://covers.openlibrary.org/**', cover],
  ]) {
    await page.route(pattern, async (route) => {
      requests.push(route.request());
      await route.fulfill(typeof reply === 'function' ? await reply(route.request().url()) : reply);
    });
  }
  return requests;
}
