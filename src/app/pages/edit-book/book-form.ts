import { type AbstractControl, FormControl, FormGroup, type ValidatorFn } from '@angular/forms';
import * as v from 'valibot';
import { BLANK_BOOK, type BookFields } from '#models/book/book';
import { isBlank } from '#models/book/book-change';
import { bookFieldRules, bookFieldsSchema, parseWholeNumber } from '#models/book/book-schema';
import { describeIssue } from '#models/book/field-rules';
import type { Message } from '#models/text/message';
import { isDayBefore } from '#models/book/reading-dates';
import { tidyLine } from '#models/text/text';

/** The book's fields as they are typed, with what has been typed but not added yet. */
export interface FormValue extends Omit<BookFields, 'publishedYear' | 'pageCount'> {
  publishedYear: string;
  pageCount: string;
  authorDraft: string;
  /** Where the draft goes among the authors, if it is one of them being edited. */
  authorDraftAt: number | null;
  collectionIds: string[];
  collectionDraft: string;
}

export type BookForm = FormGroup<{ [Key in keyof FormValue]: FormControl<FormValue[Key]> }>;

export function toFormValue(book: BookFields, collectionIds: string[]): FormValue {
  const fields = Object.keys(BLANK_BOOK).map((key) => [key, book[key as keyof BookFields]]);
  return {
    ...(Object.fromEntries(fields) as BookFields),
    publishedYear: String(book.publishedYear ?? ''),
    pageCount: String(book.pageCount ?? ''),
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

function unchecked(value: FormValue): BookFields {
  return {
    ...value,
    authors: allAuthors(value),
    publishedYear: parseWholeNumber(value.publishedYear),
    pageCount: parseWholeNumber(value.pageCount),
  };
}

/** Call only on a valid form. */
export function toFields(value: FormValue): BookFields {
  return v.parse(bookFieldsSchema, unchecked(value));
}

function valueAround(control: AbstractControl): FormValue | undefined {
  return control.parent?.getRawValue() as FormValue | undefined;
}

function ruleOf(field: keyof BookFields): ValidatorFn {
  return (control) => {
    const value = valueAround(control);
    const issue = value && v.safeParse(bookFieldRules[field], unchecked(value)[field]).issues?.[0];
    return issue ? { message: describeIssue(issue) } : null;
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
    const validators = key in bookFieldRules ? [ruleOf(key as keyof BookFields)] : [];
    return [key, new FormControl(value, { nonNullable: true, validators })];
  });
  const form = new FormGroup(Object.fromEntries(controls) as BookForm['controls']);
  const { authors, authorDraft, startedAt, finishedAt } = form.controls;
  // The chips were valid when they were added, so only the draft can break the rule for authors.
  authors.clearValidators();
  authorDraft.addValidators(ruleOf('authors'));
  startedAt.addValidators(notInFuture);
  finishedAt.addValidators([notInFuture, finishedAfterStart]);
  return form;
}
