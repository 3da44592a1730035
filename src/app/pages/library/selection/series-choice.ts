import { inject, Injectable } from '@angular/core';
import { FormControl, type ValidationErrors } from '@angular/forms';
import { checkNameChange, type NameChange } from '#models/book/bulk-change-names';
import { describeFailure } from '#models/failures/problem';
import { seriesKey } from '#models/series/series-name';
import { LibrarySeries } from '#services/series/library-series';

function joining(name: string): NameChange {
  return { action: 'joinSeries', name, isMeant: (other) => seriesKey(other) === seriesKey(name) };
}

function errorsOf(name: string): ValidationErrors | null {
  try {
    checkNameChange(joining(name));
    return null;
  } catch (error) {
    return { message: describeFailure(error) };
  }
}

/** The series that the reader types for the selected books. */
@Injectable()
export class SeriesChoice {
  private readonly library = inject(LibrarySeries);

  readonly control = new FormControl('', ({ value }) => errorsOf(value as string));

  /** Null, with an error at the field, if the name is refused. A known series keeps its spelling. */
  take(): NameChange | null {
    this.control.markAsDirty();
    this.control.markAsTouched();
    if (this.control.invalid) return null;
    const typed = this.control.value ?? '';
    return joining(this.library.named(typed)[0]?.name ?? typed);
  }
}
