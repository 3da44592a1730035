/** What a column can hold, and its names. Of two columns for one value, the earlier name wins. */
export const NAMES = {
  title: `title, titel, titre, título, book title, buchtitel, book name, nom du livre,
    nombre del libro, book, buch, livre, libro, ouvrage, obra`,
  subtitle: 'subtitle, untertitel, sous-titre, subtítulo',
  authors: `author, authors, author text, primary author, additional authors, writer, creators,
    co-author, author 1, author 2, autor, autorin, autoren, autor/in, autor:innen, verfasser,
    auteur, auteurs, autrice, auteure, autora, autor/a, autores, escritor, last name, surname,
    author last name, nachname, nom de famille, apellido, apellidos`,
  givenName: 'first name, given name, author first name, vorname, prénom, nombre de pila',
  translator:
    'translator, translated by, übersetzer, übersetzung, traducteur, traduction, traductor',
  illustrator: 'illustrator, illustrated by, illustrateur, dessinateur, ilustrador',
  narrator: 'narrator, narrated by, sprecher, narrateur, narrador',
  editor: 'editor, edited by, herausgeber',
  contributors: 'contributors, mitwirkende, contributeurs, colaboradores',
  isbn: 'isbn 13, isbn, isbn 10, isbn/uid, isbn-nummer, isbn-nr, ean, ean 13, barcode',
  publisher: "publisher, verlag, éditeur, maison d'édition, éditions, editorial",
  year: `year, year published, publication year, published, date published, publication date,
    publish date, publish year, release date, release year, pubdate, pub date, pub year, jahr,
    erscheinungsjahr, erschienen, erscheinungsdatum, veröffentlicht, année, année de publication,
    année d'édition, date de publication, parution, año, año de publicación, año de edición,
    fecha de publicación, publicado`,
  originalYear: `original publication year, original year, original publication, first published,
    first publication, originally published, original date published, erstveröffentlichung,
    erstausgabe, première publication, première parution, année originale, primera publicación,
    año original`,
  language: 'language, languages, sprache, langue, idioma, lengua',
  pages: `pages, number of pages, page count, seiten, seitenzahl, seitenanzahl, umfang, páginas`,
  series: 'series, serie, reihe, saga',
  volume: `volume, series number, series index, vol, band, bandnummer, bd, tome, tomo, volumen`,
  description: `description, summary, synopsis, blurb, plot, abstract, beschreibung, inhalt,
    klappentext, zusammenfassung, résumé, descripción, resumen, sinopsis`,
  status: `status, exclusive shelf, read status, reading status, lesestatus, statut, estado, read,
    read it, gelesen, lu, leído`,
  rating: `my rating, rating, star rating, stars, score, meine bewertung, bewertung, wertung, sterne,
    ma note, évaluation, notation, étoiles, valoración, puntuación, calificación, estrellas`,
  startedAt: `date started, started, start, began, begun, begonnen, angefangen, beginn, lesebeginn,
    commencé, début, empezado, inicio`,
  finishedAt: `date read, date finished, finished, finish, completed, last date read, read on,
    end, ende, year read, month read, gelesen am, gelesen im, beendet, leseende, lesedatum,
    lesejahr, lu le, lu en, terminé, date de lecture, année de lecture, fin, terminado, leído el,
    leído en, fecha de lectura, año de lectura`,
  stoppedAt: "date stopped, date abandoned, abgebrochen am, date d'abandon, fecha de abandono",
  readings: 'dates read, read dates, readings, earlier readings',
  addedAt: `date added, added, entry date, hinzugefügt, ajouté, date d'ajout, añadido, agregado,
    fecha de alta`,
  owned: `owned, own, owned copies, im besitz, besitz, possédé, en ma possession, en propiedad,
    lo tengo, propio`,
  wishlist: `wishlist, wunschliste, liste de souhaits, liste d'envies, envies, lista de deseos,
    deseado`,
  shelf: `shelf location, physical location, location, shelf, bookshelf, standort, regal, regalplatz,
    emplacement, étagère, ubicación, estante, estantería`,
  notes: `notes, note, my review, review, private notes, comment, comments, private comment, remarks,
    notizen, notiz, bemerkung, bemerkungen, anmerkungen, kommentar, rezension, commentaire,
    commentaires, remarques, avis, critique, notas, nota, comentario, comentarios, reseña,
    observaciones`,
  collections: `collections, collection, bookshelves, shelves, lists, tags, genre, genres, category,
    categories, sammlung, sammlungen, kategorie, schlagwörter, schlagworte, étiquettes, catégorie,
    mots-clés, colección, colecciones, etiquetas, categoría, género`,
  kind: 'item type, media type, type, typ, art, tipo, media, medium, medienart, support, format',
};

export type Role = keyof typeof NAMES;
export const ROLES = Object.keys(NAMES) as Role[];

const DATE = 'date datum fecha year jahr année año';
const READING = `${DATE} reading read lesen lecture lectura am on at`;
const PERSON = 'name nom nombre full complete complet completo author autor auteur';

/** Words that a name may have besides, in any order: "Num Pages", "Started Reading Date". */
export const COMPANIONS: Partial<Record<Role, string>> = {
  title: 'full main',
  authors: `${PERSON} main`,
  givenName: PERSON,
  translator: PERSON,
  isbn: 'number no nr code numéro número',
  publisher: 'name nom nombre',
  year: DATE,
  originalYear: `${DATE} published`,
  language: 'code',
  pages: 'number num no nr nb n count total anzahl nombre número núm',
  volume: 'number no nr n numéro número',
  status: 'current reading lecture lectura',
  rating: 'personal personnelle persönliche',
  startedAt: READING,
  finishedAt: READING,
  stoppedAt: READING,
  addedAt: `${DATE} am on at`,
  notes: 'personal personnelles persönliche personales',
};

/** These hold what a reader wrote, where every sign counts. */
export const TEXT_ROLES: (Role | null)[] = [
  'title',
  'subtitle',
  'authors',
  'publisher',
  'description',
  'notes',
  'shelf',
  'collections',
];

const OF_SEVERAL_COLUMNS: Role[] = [
  'authors',
  'isbn',
  'year',
  'originalYear',
  'status',
  'notes',
  'collections',
  'kind',
];

/** The roles after one column was given one. Most roles leave the column that had them. */
export function withRole(
  roles: readonly (Role | null)[],
  column: number,
  role: Role | null,
): (Role | null)[] {
  const isShared = role === null || OF_SEVERAL_COLUMNS.includes(role);
  return roles.map((old, at) => (at === column ? role : old === role && !isShared ? null : old));
}
