import { FormControl } from '@angular/forms';
import * as v from 'valibot';
import { bookFieldRules } from '#models/book/book-schema';
import { describeIssue } from '#models/book/field-rules';

/** For a shelf field outside the book's form. */
export function shelfControl(name: string | null): FormControl<string | null> {
  return new FormControl(name, ({ value }) => {
    const issue = v.safeParse(bookFieldRules.shelfLocation, value).issues?.[0];
    return issue ? { message: describeIssue(issue) } : null;
  });
}

/** The name as it is stored. Call only on a valid control. */
export function shelfIn(control: FormControl<string | null>): string | null {
  return v.parse(bookFieldRules.shelfLocation, control.value) || null;
}
