import { fold } from '#models/text/text';
import type { ContributorRole } from '../book';

const ROLES: [ContributorRole, RegExp][] = [
  ['translator', /^(transl|ue?berse|tradu[cit])|^(trans|tr|trad|ubers)$/],
  ['illustrator', /^(ill?ustr|zeichn|dessin|dibuj)|^ill$/],
  ['narrator', /^(narra|read(er| by)|sprecher|gelesen von|lu par|leido por)/],
  ['editor', /^(editor|edited|herausge|editeur|editrice)|^(eds?|hrsg|hg)$/],
];

/** The role that a word such as "Translator" or "Hrsg." names, if it names one. */
export function roleOfWord(word: string): ContributorRole | undefined {
  const folded = fold(word);
  return ROLES.find(([, pattern]) => pattern.test(folded))?.[0];
}
