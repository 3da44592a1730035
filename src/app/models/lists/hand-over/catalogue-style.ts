/**
 * The paper's size is left to the printer, so that A4 and Letter both fit. Entries in two columns
 * are inline boxes, which no browser splits between two pages.
 */
export const CATALOGUE_STYLE = `
@page { margin: 16mm 15mm 18mm; @bottom-center { content: counter(page); font: 9pt Georgia, serif; color: #66574a; } }
* { box-sizing: border-box; margin: 0; }
html { font: 16px/1.3 Literata, Georgia, 'Noto Serif', serif; color: #2b2118; background: #fffbf2; -webkit-text-size-adjust: 100%; }
body { max-width: 56rem; margin: auto; padding: 2rem 1rem; overflow-wrap: anywhere; }
header { padding-bottom: 1.2rem; border-bottom: 4px double #8a3324; text-align: center; }
h1 { margin-bottom: .3rem; font-size: 2.2rem; font-weight: 600; }
article { display: flex; gap: .8rem; padding: .6rem 0; border-bottom: 1px solid #dccfb7; break-inside: avoid; }
article > div { flex: 1; min-width: 0; }
.cover { flex: none; width: 3.7rem; height: 5.55rem; object-fit: contain; object-position: top; }
span.cover { border: 3px double #dccfb7; }
.title { font-size: 1.05rem; font-weight: 600; line-height: 1.2; }
.subtitle, .series { font-style: italic; }
.series, .place, .soft { font-size: .85rem; }
.soft { color: #66574a; }
.place { color: #8a3324; }
.price { float: right; margin-left: .6rem; white-space: nowrap; }
.prose { margin-top: .4rem; font-size: .9rem; white-space: pre-wrap; }
blockquote { padding-inline-start: .6rem; border-inline-start: 2px solid #dccfb7; }
footer { margin-top: 1.2rem; padding-top: .6rem; border-top: 4px double #8a3324; text-align: end; break-inside: avoid; }
@media print, (min-width: 44rem) {
  .columns article { display: inline-flex; width: 48%; vertical-align: top; border-top: 1px solid #dccfb7; border-bottom: 0; }
  .columns article:nth-child(odd) { margin-right: 3.9%; }
  .columns article:nth-child(-n + 2) { border-top: 0; }
}
@media print {
  html { font-size: 9.5pt; background: none; }
  body { max-width: none; padding: 0; }
}
`;
