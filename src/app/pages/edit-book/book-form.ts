import {
  type AbstractControl,
  FormControl,
  FormGroup,
  type ValidationErrors,
  type ValidatorFn,
} from '@angular/forms';
import * as v from 'valibot';
import { BLANK_BOOK, type BookFields, type SeriesPlace } from '#models/book/book';
import { entriesOf, isBlank } from '#models/book/book-change';
import { bookFieldRules, bookFieldsSchema } from '#models/book/book-schema';
import { describeIssue } from '#models/book/field-rules';
import type { Message } from '#models/text/message';
import { isDayBefore } from '#models/book/reading-dates';
import { readNumber } from '#models/series/series-number';
import { tidyLine } from '#models/text/text';
import type { TypedNumber } from '#shared/controls/number-field';

/** A control holds null for an optional field that is absent. */
type Held<Value> = number extends Value
  ? TypedNumber
  : undefined extends Value
    ? NonNullable<Value> | null
    : Value;
type HeldFields = { [Key in keyof Required<BookFields>]: Held<BookFields[Key]> };

/** Every field that has a rule, with what has been typed but not added yet. */
export interface FormValue extends HeldFields {
  /** It is tapped, never typed. */
  rating: number | null;
  authorDraft: string;
  /** Where the draft goes among the authors, if it is one of them being edited. */
  authorDraftAt: number | null;
  collectionIds: string[];
  collectionDraft: string;
}

export type BookForm = FormGroup<{ [Key in keyof FormValue]: FormControl<FormValue[Key]> }>;

export function toFormValue(book: BookFields, collectionIds: string[]): FormValue {
  const fields = entriesOf(bookFieldRules).map(([key]) => [key, book[key] ?? null]);
  return {
    ...(Object.fromEntries(fields) as HeldFields),
    rating: book.rating,
    authorDraft: '',
    authorDraftAt: null,
    collectionIds,
    collectionDraft: '',
  };
}

export function allAuthors({ authors, authorDraft, authorDraftAt }: FormValue): string[] {
  const name = tidyLine(authorDraft);
  if (!name || authors.includes(name)) return authors;
  return authors.toSpliced(authorDraftAt ?? authors.length, 0, name);
}

/** Equal for two states of the form that would be saved alike. */
export function fingerprint(value: FormValue): string {
  const settled = {
    ...value,
    authors: allAuthors(value),
    authorDraft: '',
    authorDraftAt: null,
    collectionIds: value.collectionIds.toSorted(),
  };
  return JSON.stringify(settled, (_, field: unknown) => field ?? '');
}

export function blanksFilled(value: FormValue, offered: Partial<BookFields>): Partial<FormValue> {
  const typed = { ...value, authors: allAuthors(value) };
  const asTyped = toFormValue({ ...BLANK_BOOK, ...offered }, []);
  const keys = Object.keys(offered) as (keyof BookFields)[];
  const blank = keys.filter((key) => isBlank(typed[key]));
  return Object.fromEntries(blank.map((key) => [key, asTyped[key]]));
}

/** Call only on a valid form. */
export function toFields(value: FormValue): BookFields {
  return v.parse(bookFieldsSchema, { ...value, authors: allAuthors(value) });
}

function valueAround(control: AbstractControl): FormValue | undefined {
  return control.parent?.getRawValue() as FormValue | undefined;
}

/** The first issue is the control's message. In a list, each part has its own too. */
function errorsOf(field: keyof BookFields, value: unknown): ValidationErrors | null {
  const { issues } = v.safeParse(bookFieldRules[field], value);
  if (!issues) return null;
  const byPath = issues.map((issue) => [v.getDotPath(issue) ?? '', describeIssue(issue)] as const);
  return { ...Object.fromEntries(byPath), message: describeIssue(issues[0]) };
}

const authorsRule: ValidatorFn = (control) => {
  const value = valueAround(control);
  return value ? errorsOf('authors', allAuthors(value)) : null;
};

/** A split volume has a letter too: `4a`. */
function isSeriesNumber(typed: string): boolean {
  return readNumber(tidyLine(typed).replace(/(?<=\d) ?\p{L}$/u, '')) !== null;
}

/** A list or a lookup may have given any text as a number, so only a typed one has to be one. */
export function seriesNumbersRule(known: () => FormValue): ValidatorFn {
  return ({ dirty, value }) => {
    const numbers = known().series?.map(({ number }) => number) ?? [];
    const errors = ((value ?? []) as SeriesPlace[]).flatMap(({ number }, at) => {
      const isWrong = number && !numbers.includes(number) && !isSeriesNumber(number);
      return isWrong ? [[`${at}.number`, { key: 'invalid.seriesNumber' }] as const] : [];
    });
    return dirty && errors.length > 0 ? Object.fromEntries(errors) : null;
  };
}

/** A book that is being read again may well have been finished before it was started. */
const finishedAfterStart: ValidatorFn = (control) => {
  const { readingStatus, startedAt, finishedAt } = valueAround(control) ?? BLANK_BOOK;
  const isEdited = control.dirty || control.parent?.get('startedAt')?.dirty;
  const isWrong = readingStatus === 'read' && isEdited && isDayBefore(finishedAt, startedAt);
  return isWrong ? { message: { key: 'invalid.finishedBeforeStart' } satisfies Message } : null;
};

/** Only for a typed date: a stored one must not keep the rest of its book from being edited. */
const notInFuture: ValidatorFn = ({ dirty, value }) =>
  dirty && Date.parse(value as string) > new Date().setHours(23, 59, 59, 999)
    ? { message: { key: 'invalid.future' } satisfies Message }
    : null;

export function createBookForm(): BookForm {
  const controls = Object.entries(toFormValue(BLANK_BOOK, [])).map(([key, value]) => {
    const rule: ValidatorFn = (control) => errorsOf(key as keyof BookFields, control.value);
    const validators = key in bookFieldRules ? [rule] : [];
    return [key, new FormControl(value, { nonNullable: true, validators })];
  });
  const form = new FormGroup(Object.fromEntries(controls) as BookForm['controls']);
  const { authors, authorDraft, startedAt, finishedAt, acquiredAt } = form.controls;
  // The chips were valid when they were added, so only the draft can break the rule for authors.
  authors.clearValidators();
  authorDraft.addValidators(authorsRule);
  startedAt.addValidators(notInFuture);
  acquiredAt.addValidators(notInFuture);
  finishedAt.addValidators([notInFuture, finishedAfterStart]);
  return form;
}
