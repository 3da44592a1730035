import * as v from 'valibot';
import { BOOK_LIMITS, type Loan } from '#models/book/book';
import { describeIssue, line, timeSchema } from '#models/book/field-rules';
import { isDayBefore, localDay } from '#models/book/reading-dates';
import type { Message } from '#models/text/message';

export type LoanTerms = Pick<Loan, 'direction' | 'person' | 'since' | 'due'>;
export type TermErrors = Partial<Record<keyof LoanTerms, Message>>;

const termsSchema = v.object({
  person: v.pipe(line(BOOK_LIMITS.author), v.nonEmpty('invalid.nameRequired')),
  since: timeSchema,
  due: v.optional(timeSchema),
});

/** What is wrong with a loan as the reader typed it. Its times may be bare days. */
export function termErrors(typed: LoanTerms, now: string): TermErrors {
  const { issues, output } = v.safeParse(termsSchema, typed);
  if (issues) {
    const errors = issues.map(
      (issue) => [v.getDotPath(issue) ?? '', describeIssue(issue)] as const,
    );
    return Object.fromEntries(errors);
  }
  if (localDay(output.since) > localDay(now)) return { since: { key: 'invalid.future' } };
  return isDayBefore(output.due, output.since) ? { due: { key: 'invalid.dueBeforeLoan' } } : {};
}
