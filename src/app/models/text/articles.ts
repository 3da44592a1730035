const ARTICLES: Record<string, RegExp> = {
  en: /^(?:the|an?)\s/iu,
  de: /^(?:der|die|das|eine?)\s/iu,
  fr: /^(?:(?:les?|la|une?)\s|l['’])/iu,
  es: /^(?:el|las?|los|una?|unos|unas)\s/iu,
  it: /^(?:(?:il|lo|la|i|gli|le|un[oa]?)\s|(?:l|un)['’])/iu,
  nl: /^(?:de|het|een)\s/iu,
  pt: /^(?:os?|as?|uma?)\s/iu,
};
export const LEADING_SIGNS = /^[^\p{L}\p{N}]+/u;

/** The title without the article that opens it in that language. */
export function withoutArticle(title: string, language: string): string {
  const article = ARTICLES[language];
  const words = title.replace(LEADING_SIGNS, '');
  return article?.test(words) ? words.replace(article, '') || title : title;
}
