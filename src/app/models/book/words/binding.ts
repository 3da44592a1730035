import { fold } from '#models/text/text';
import type { Format } from '../book';

/** Folded words. The first format that fits wins, so that "Audio download" is no e-book. */
const BINDINGS: [Format, RegExp][] = [
  [
    'audiobook',
    /\b(audio\w*|audible|mp3|m4b|playaway|sound recording|hoe?rbuch|horspiel|hor cd)\b|^(cd|cassette)$/,
  ],
  [
    'ebook',
    /\b(e ?books?|kindle|nook|kobo|epub|mobi|azw3?|pdf|digital|electroni\w+|elektronisch\w*|numerique)\b/,
  ],
  [
    'paperback',
    /\b(paper ?back|soft ?(cover|back|bound)|mass market|pbk|taschenbuch|\w*brosch\w+|kartoniert|broche|poche|(tapa|pasta) blanda|rustica|bolsillo|grand format)\b|^(tb|pb|kart|br|rust)$/,
  ],
  [
    'hardcover',
    /\b(hard ?(cover|back|bound)|library binding|leather ?bound|cloth\w*|hbk|gebunden\w*|festeinband|leinen|relie|cartonne|(tapa|pasta) dura|cartone)\b|^(hc|geb|gb|gewebe|lw|pp|rel|cart)$/,
  ],
];

/** The format that a source's or a file's word for a binding names, if it names one. */
export function formatOfBinding(binding: string): Format | undefined {
  const words = fold(binding);
  return BINDINGS.find(([, pattern]) => pattern.test(words))?.[0];
}
