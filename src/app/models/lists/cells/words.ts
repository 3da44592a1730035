import { bookLanguages, toIso6391, UI_LANGUAGES } from '#models/settings/language';
import { keyOf, meanings } from '../columns';

const ANSWERS = meanings({
  yes: 'yes, y, true, x, ✓, ✔, ✔️, ✅, ja, j, wahr, oui, vrai, sí, s, verdadero',
  no: 'no, n, false, nein, falsch, non, faux, falso',
});

const STATUSES = meanings({
  read: 'read, finished, done, completed, gelesen, beendet, fertig, lu, terminé, leído, terminado',
  reading: `reading, currently reading, in progress, started, rereading, lese ich, lese gerade,
    am lesen, angefangen, begonnen, en cours, en cours de lecture, leyendo, en curso`,
  unread: `unread, not read, not started, unknown, ungelesen, nicht gelesen, sub, non lu, pas lu,
    sin leer, no leído`,
  toRead: `to read, want to read, planned, tbr, zu lesen, will ich lesen, geplant, à lire, por leer,
    quiero leer, pendiente`,
  wished: 'wishlist, wunschliste, liste de souhaits, lista de deseos',
  notFinished: `did not finish, dnf, not finished, unfinished, abandoned, stopped reading, gave up,
    dropped, incomplete, incompleted, abgebrochen, nicht beendet, abandonné, non terminé,
    abandonado, sin terminar`,
});
export type StatusWord = NonNullable<ReturnType<typeof STATUSES.get>>;

/** A count, as of owned copies, is an answer too. */
export function readYesOrNo(text: string): boolean | undefined {
  if (/^\d+([.,]0+)?$/.test(text)) return parseInt(text) > 0;
  const answer = ANSWERS.get(keyOf(text));
  return answer && answer === 'yes';
}

export function statusWord(text: string): StatusWord | undefined {
  return STATUSES.get(keyOf(text));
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
