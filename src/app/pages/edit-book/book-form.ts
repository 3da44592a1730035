import { type AbstractControl, FormControl, FormGroup, type ValidatorFn } from '@angular/forms';
import * as v from 'valibot';
import { BLANK_BOOK, type BookFields } from '../../models/book/book';
import {
  bookFieldRules,
  bookFieldsSchema,
  describeIssue,
  parseWholeNumber,
} from '../../models/book/book-schema';
import type { Message } from '../../models/text/problem';
import { localDay } from '../../models/book/reading-dates';
import { tidyLine } from '../../models/text/text';

/** The book's fields as they are typed, with what has been typed but not added yet. */
export interface FormValue extends Omit<BookFields, 'publishedYear' | 'pageCount'> {
  publishedYear: string;
  pageCount: string;
  authorDraft: string;
  collectionIds: string[];
  collectionDraft: string;
}

type BookForm = FormGroup<{ [Key in keyof FormValue]: FormControl<FormValue[Key]> }>;

export function toFormValue(book: BookFields, collectionIds: string[]): FormValue {
  const fields = Object.keys(BLANK_BOOK).map((key) => [key, book[key as keyof BookFields]]);
  return {
    ...(Object.fromEntries(fields) as BookFields),
    publishedYear: String(book.publishedYear ?? ''),
    pageCount: String(book.pageCount ?? ''),
    authorDraft: '',
    collectionIds,
    collectionDraft: '',
  };
}

export function withAuthor(authors: string[], draft: string): string[] {
  const name = tidyLine(draft);
  return name && !authors.includes(name) ? [...authors, name] : authors;
}

function unchecked(value: FormValue): BookFields {
  return {
    ...value,
    authors: withAuthor(value.authors, value.authorDraft),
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
  const isTooEarly =
    Date.parse(finishedAt ?? '') < Date.parse(startedAt ?? '') &&
    localDay(finishedAt ?? '') !== localDay(startedAt ?? '');
  const isWrong = readingStatus === 'read' && isEdited && isTooEarly;
  return isWrong ? { message: { key: 'invalid.finishedBeforeStart' } satisfies Message } : null;
};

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
  finishedAt.addValidators(finishedAfterStart);
  startedAt.valueChanges.subscribe(() => finishedAt.updateValueAndValidity());
  return form;
}
