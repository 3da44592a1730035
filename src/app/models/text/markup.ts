import { decodeHTML } from 'entities/decode';
import { tidyLine } from './text';

const TAG = /<\/?[a-z][^<>]*>/gi;
const BLOCK_TAG = /<\/?(?:\w+:)?(?:p|br|div|li|list-item|title|sec|h\d)(?:[\s/][^<>]*)?>/gi;
/** Once entities are decoded, only known tags are markup: "vector<T>" is part of a title. */
const ESCAPED_TAG =
  /<\/?(?:\w+:[\w-]+|i|b|u|em|strong|sub|sup|scp?|span|italic|bold)(?:\s[^<>]*)?>/gi;

/** Reduces HTML or JATS, raw or escaped, to paragraphs of plain text. */
export function plainText(markup: string): string {
  const untagged = markup.replace(/\s+/g, ' ').replace(BLOCK_TAG, '\n').replace(TAG, '');
  // Publishers often escape text that was already escaped.
  return decodeHTML(untagged.replace(/&amp;(?=#?\w+;)/g, '&'))
    .replace(BLOCK_TAG, '\n')
    .replace(ESCAPED_TAG, '')
    .split('\n')
    .map(tidyLine)
    .filter(Boolean)
    .join('\n\n');
}
