import { DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';

const SRU = 'http://www.loc.gov/zing/srw/';
/** They enclose an article that sorting is to skip. */
const NON_SORT_MARKS = /[\u0088\u0089\u0098\u009c]/g;

function textOf(element: Element | undefined): string {
  return (element?.textContent ?? '').replace(NON_SORT_MARKS, '').normalize('NFC');
}

/** Each library has its own namespace for records, and its own prefix. */
function partsOf(parent: Element, name: string): Element[] {
  return [...parent.getElementsByTagNameNS(parent.namespaceURI, name)];
}

export class MarcField {
  readonly tag: string;
  readonly secondIndicator: string;
  readonly subfields: { code: string; text: string }[];

  constructor(element: Element) {
    this.tag = element.getAttribute('tag') ?? '';
    this.secondIndicator = element.getAttribute('ind2') ?? '';
    this.subfields = partsOf(element, 'subfield').map((subfield) => ({
      code: subfield.getAttribute('code') ?? '',
      text: textOf(subfield).trim(),
    }));
  }

  all(code: string): string[] {
    return this.subfields.filter((subfield) => subfield.code === code).map(({ text }) => text);
  }

  /** Empty if there is none. */
  first(code: string): string {
    return this.all(code)[0] ?? '';
  }
}

/** A catalogue record, in the shape that MARC 21 and UNIMARC share. */
export class MarcRecord {
  readonly leader: string;
  private readonly dataFields: MarcField[];

  constructor(private readonly element: Element) {
    this.leader = textOf(partsOf(element, 'leader')[0]);
    this.dataFields = partsOf(element, 'datafield').map((field) => new MarcField(field));
  }

  control(tag: string): string {
    const fields = partsOf(this.element, 'controlfield');
    return textOf(fields.find((field) => field.getAttribute('tag') === tag));
  }

  /** In the order of the tags given. */
  fields(...tags: string[]): MarcField[] {
    return tags.flatMap((tag) => this.dataFields.filter((field) => field.tag === tag));
  }

  /** Empty if there is none. */
  first(tag: string, code: string): string {
    return this.fields(tag).flatMap((field) => field.all(code))[0] ?? '';
  }
}

/** Throws for a diagnostic, and for anything else that is not a list of records. */
export function readSruReply(xml: string): MarcRecord[] {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const reply = parser.parseFromString(xml.trim(), 'text/xml');
  const named = (name: string): Element[] => [...reply.getElementsByTagNameNS(SRU, name)];
  const records = named('recordData')
    .flatMap((data) => [...data.getElementsByTagNameNS('*', 'record')])
    .map((element) => new MarcRecord(element));
  const isNoMatch = textOf(named('numberOfRecords')[0]) === '0' && !named('diagnostics').length;
  if (records.length === 0 && !isNoMatch) throw new Error('The reply lists no records');
  return records;
}
