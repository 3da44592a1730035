import { inject, Injectable } from '@angular/core';
import { Deleting, type Manner } from './deleting';

@Injectable({ providedIn: 'root' })
export class BookDeletion {
  private readonly deleting = inject(Deleting);

  /** Answers whether they went. It tells the reader of a failure itself. */
  delete(ids: string[], manner?: Manner): Promise<boolean> {
    return this.deleting.run('books', ids, manner);
  }
}
