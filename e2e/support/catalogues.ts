// Made-up records of the national libraries. A field is written as `245 10 $a Title $b Subtitle`.

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function fieldXml(line) {
  const [head, ...subfields] = line.split(' $');
  const [tag, rest] = [head.slice(0, 3), head.slice(4)];
  if (tag < '010') return `<controlfield tag="${tag}">${rest}</controlfield>`;
  const parts = subfields.map(
    (part) => `<subfield code="${part[0]}">${escaped(part.slice(2))}</subfield>`,
  );
  return `<datafield tag="${tag}" ind2="${rest[1] ?? ' '}">${parts.join('')}</datafield>`;
}

/** `kind` is the leader's position 6: `a` for text, `g` for a film, `i` for spoken word. */
export const record = (fields, kind = 'a') =>
  `<record xmlns="urn:marc"><leader>00000n${kind}m</leader>${fields.map(fieldXml).join('')}</record>`;

export const sruXml = (...records) =>
  `<searchRetrieveResponse xmlns="http://www.loc.gov/zing/srw/">
    <numberOfRecords>${records.length}</numberOfRecords>
    <records>${records.map((one) => `<record><recordData>${one}</recordData></record>`).join('')}</records>
  </searchRetrieveResponse>`;

export const [GERMAN, FRENCH, SPANISH] = ['9783161484100', '9782123456803', '9788412345674'];

export const germanRecord = (year = 2019, pages = 312) =>
  record([
    '001 1234',
    `020 $a ${GERMAN} $c Festeinband : EUR 22.00`,
    '041 $a ger',
    '100 $a Kel, Mira $4 aut',
    '245 10 $a \u0098Die\u009c Salzstraße $b Roman',
    `264 _1 $b Möwe $c [${year}]`,
    `300 $a ${pages} Seiten`,
    '700 $a Venn, Ida $4 trl',
    '800 $a Kel, Mira $t Gezeiten $v 2',
  ]);

export const FRENCH_RECORD = record([
  '003 http://catalogue.bnf.fr/ark:/12148/cb1',
  `010 $a ${FRENCH} $b br.`,
  '101 $a fre',
  '200 $a Le sel $b Texte imprimé $e une histoire',
  '214 _0 $c Mouette $d DL 2021',
  '215 $a 1 vol. (204 p.)',
  '700 $a Marin $b Luc $4 070',
]);
