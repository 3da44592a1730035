import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';

/** Equal for names and words that differ only in case, accents, spaces and punctuation. */
export const keyOf = memoized((text) => fold(text).replaceAll(' ', ''));

/** Turns comma lists of words into a table from each word's key to what it means. */
export function meanings<Meaning extends string>(
  words: Record<Meaning, string>,
): Map<string, Meaning> {
  return new Map(
    (Object.entries(words) as [Meaning, string][]).flatMap(([meaning, list]) =>
      list.split(',').map((word) => [keyOf(word), meaning] as const),
    ),
  );
}

/** What a column can hold, and its names. Of two columns for one value, the earlier name wins. */
const NAMES = {
  title: `title, titel, titre, título, book title, buchtitel, titre du livre, título del libro,
    book name, book, buch, livre, libro, ouvrage, obra`,
  subtitle: 'subtitle, untertitel, sous-titre, subtítulo',
  authors: `author, authors, author name, author text, primary author, additional authors, writer,
    co-author, author 1, author 2, autor, autorin, autoren, autor/in, autor:innen, verfasser,
    auteur, auteurs, autrice, auteure, autora, autor/a, autores, escritor, last name, surname,
    author last name, nachname, nom de famille, nom de l'auteur, apellido, apellidos`,
  givenName: 'first name, given name, author first name, vorname, prénom, nombre de pila',
  isbn: 'isbn 13, isbn, isbn 10, isbn/uid, isbn number, isbn-nummer, isbn-nr, code isbn, ean',
  publisher: "publisher, verlag, éditeur, maison d'édition, éditions, editorial",
  year: `year, year published, publication year, published, date published, publication date,
    pubdate, jahr, erscheinungsjahr, erschienen, erscheinungsdatum, année, année de publication,
    année de parution, date de parution, date de publication, parution, año, año de publicación,
    año de edición, fecha de publicación`,
  language: 'language, languages, sprache, langue, idioma, lengua',
  pages: `pages, number of pages, page count, no of pages, seiten, seitenzahl, seitenanzahl,
    nombre de pages, nb pages, páginas, número de páginas`,
  description: `description, summary, synopsis, beschreibung, inhalt, klappentext, résumé,
    descripción, resumen, sinopsis`,
  status: `status, exclusive shelf, read status, reading status, lesestatus, statut,
    statut de lecture, estado, estado de lectura, read, gelesen, lu, leído`,
  rating: `my rating, rating, star rating, stars, score, meine bewertung, bewertung, sterne,
    ma note, évaluation, notation, étoiles, valoración, puntuación, calificación, estrellas`,
  startedAt: `date started, started, start date, begonnen, begonnen am, angefangen, lesebeginn,
    commencé, commencé le, date de début, début, empezado, fecha de inicio, inicio`,
  finishedAt: `date read, date finished, finished, finish date, last date read, read on, end date,
    gelesen am, beendet, beendet am, lesedatum, lu le, terminé, terminé le, date de lecture,
    date de fin, fin, terminado, leído el, fecha de lectura, fecha de fin`,
  readings: 'dates read, readings, earlier readings',
  addedAt: `date added, added, added on, entry date, hinzugefügt, hinzugefügt am, ajouté, ajouté le,
    date d'ajout, añadido, añadido el, fecha de alta`,
  owned: `owned, own, owned copies, im besitz, besitz, possédé, en ma possession, en propiedad,
    lo tengo, propio`,
  wishlist: `wishlist, wunschliste, liste de souhaits, liste d'envies, envies, lista de deseos,
    deseado`,
  shelf: `shelf location, physical location, location, shelf, standort, regal, regalplatz,
    emplacement, étagère, ubicación, estante, estantería`,
  notes: `notes, note, my review, review, private notes, comment, comments, private comment, remarks,
    notizen, notiz, bemerkung, bemerkungen, anmerkungen, kommentar, rezension, commentaire,
    commentaires, remarques, avis, critique, notas, nota, comentario, comentarios, reseña,
    observaciones`,
  collections: `collections, collection, bookshelves, shelves, tags, genre, genres, category,
    categories, sammlung, sammlungen, kategorie, schlagwörter, schlagworte, étiquettes, catégorie,
    mots-clés, colección, colecciones, etiquetas, categoría, género`,
};

export type Role = keyof typeof NAMES;
export const ROLES = Object.keys(NAMES) as Role[];

const ROLE_BY_NAME = meanings(NAMES);
const RANKED_NAMES = [...ROLE_BY_NAME.keys()];
const OF_SEVERAL_COLUMNS: Role[] = ['authors', 'isbn', 'year', 'notes', 'collections'];

/** A column's name may end in a remark: "Rating (1–5)". */
function knownName(name: string): string {
  return ROLE_BY_NAME.has(keyOf(name)) ? keyOf(name) : keyOf(name.replace(/[([].*/s, ''));
}

/** Of a role's columns, the one with the lowest rank comes first. */
export function rankOf(name: string): number {
  const rank = RANKED_NAMES.indexOf(knownName(name));
  return rank < 0 ? RANKED_NAMES.length : rank;
}

/** The roles after one column was given one. Most roles leave the column that had them. */
export function withRole(
  roles: readonly (Role | null)[],
  column: number,
  role: Role | null,
): (Role | null)[] {
  const isShared = role === null || OF_SEVERAL_COLUMNS.includes(role);
  return roles.map((old, at) => (at === column ? role : old === role && !isShared ? null : old));
}

/** `exceptions` are by the key of a name. */
export function rolesOf(
  header: readonly string[],
  exceptions: Record<string, Role | null> = {},
): (Role | null)[] {
  const named = header.flatMap((name, column) => {
    const isException = Object.hasOwn(exceptions, keyOf(name));
    const role = isException ? exceptions[keyOf(name)] : ROLE_BY_NAME.get(knownName(name));
    return role ? { column, role, rank: isException ? -1 : rankOf(name) } : [];
  });
  return named
    .sort((a, b) => b.rank - a.rank || b.column - a.column)
    .reduce<(Role | null)[]>(
      (roles, { column, role }) => withRole(roles, column, role),
      header.map(() => null),
    );
}
