import { bookLanguages, toIso6391, UI_LANGUAGES } from '#models/settings/language';
import { keyOf, meanings } from './keys';

const ANSWERS = meanings({
  yes: 'yes, y, true, x, ✓, ✔, ✔️, ✅, ja, j, wahr, oui, vrai, sí, s, verdadero',
  no: 'no, n, false, nein, falsch, non, faux, falso',
});

const STATUSES = meanings({
  read: `read, finished, done, completed, complete, reread, gelesen, ausgelesen, durchgelesen,
    beendet, fertig, fertig gelesen, abgeschlossen, lu, lue, lus, déjà lu, relu, fini, terminé,
    leído, leída, leídos, releído, terminado, acabado, finalizado`,
  reading: `reading, currently reading, now reading, in progress, started, rereading, lese ich,
    lese ich gerade, lese gerade, am lesen, angefangen, begonnen, en cours, en cours de lecture,
    commencé, leyendo, en curso, empezado`,
  unread: `unread, not read, not started, not begun, unknown, none, ungelesen, nicht gelesen,
    noch nicht gelesen, sub, non lu, pas lu, pal, pile à lire, sin leer, no leído`,
  toRead: `to read, to be read, want to read, plan to read, planned, tbr, zu lesen, will ich lesen,
    möchte ich lesen, geplant, à lire, por leer, para leer, quiero leer, pendiente`,
  wished: `wishlist, wish, on wishlist, to buy, wunschliste, wunschzettel, wunsch, merkliste,
    liste de souhaits, liste d'envies, envie, pense-bête, à acheter, lista de deseos, deseado`,
  stopped: `did not finish, dnf, not finished, unfinished, abandoned, stopped, stopped reading,
    gave up, dropped, incomplete, incompleted, abgebrochen, aufgegeben, nicht beendet, abandonné,
    abandon, non terminé, abandonado, sin terminar`,
});
export type StatusWord = NonNullable<ReturnType<typeof STATUSES.get>>;
/** "gelesen (2x)", "read 3 times ✓" */
const STATUS_REMARK = /[([].*|\d{1,3}\s?(?:x|×|times|mal|fois|veces)|[\p{So}\ufe0f]/gisu;

/** A CD may be an audiobook, so it stays. */
const KINDS = meanings({
  book: `book, books, ebook, audiobook, audio, audio cd, cd, hardcover, hardback, paperback, kindle,
    comic, manga, buch, hörbuch, taschenbuch, gebunden, livre, livre audio, bd, poche, broché,
    relié, libro, audiolibro`,
  other: `movie, film, dvd, blu-ray, vhs, video, video recording, tv series, music, music cd, vinyl,
    game, video game, board game, web page, blog post, journal article, podcast, musik, spiel,
    brettspiel, musique, jeu, jeu vidéo, película, música, juego, videojuego`,
});

/** A count, as of owned copies, is an answer too. */
export function readYesOrNo(text: string): boolean | undefined {
  if (/^\d+([.,]0+)?$/.test(text)) return parseInt(text) > 0;
  const answer = ANSWERS.get(keyOf(text));
  return answer && answer === 'yes';
}

export function statusWord(text: string): StatusWord | undefined {
  return STATUSES.get(keyOf(text)) ?? STATUSES.get(keyOf(text.replace(STATUS_REMARK, '')));
}

export function kindOfItem(text: string): 'book' | 'other' | undefined {
  return KINDS.get(keyOf(text));
}

/** Some apps name a book's language in the language of the device. */
const NAMING_LANGUAGES = [...UI_LANGUAGES, ...'pt it nl sv da nb fi pl cs tr ru ja zh'.split(' ')];
const codesByNameIn: Record<string, Map<string, string>> = {};

function codesByName(locale: string): Map<string, string> {
  return (codesByNameIn[locale] ??= new Map(
    bookLanguages(locale).flatMap(({ code, name }) => [
      [code, code],
      [keyOf(name), code],
    ]),
  ));
}

/** Takes a code or a name. Of several languages, the first is the book's. */
export function readLanguage(text: string): string | undefined {
  const key = keyOf(text.replace(/[,;/(_-].*/s, ''));
  const name = toIso6391(key) ?? key;
  const locale = NAMING_LANGUAGES.find((other) => codesByName(other).has(name));
  return locale && codesByName(locale).get(name);
}
