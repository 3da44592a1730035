import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { filterTest } from '#models/catalog/filter';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { LibrarySummary } from '#services/storage/library-summary';
import { EmptyState } from '#shared/shell/empty-state';

/** What to do when the library is empty, or when none of its books is in view. */
@Component({
  selector: 'app-no-books',
  imports: [EmptyState, IonButton, RouterLink, TranslatePipe],
  templateUrl: './no-books.html',
  styles: `
    /* It ends above the add button. */
    app-empty-state {
      height: calc(100% - var(--ion-safe-area-bottom, 0px) - 80px);
      overflow-y: auto;
      padding-block: 16px 4px;
    }
  `,
})
export class NoBooks {
  protected readonly bookCount = inject(LibrarySummary).bookCount;
  protected readonly catalogQuery = inject(CatalogQuery);

  protected readonly noneHereHint = computed(() => {
    const { collectionId, ...others } = this.catalogQuery.filter();
    return collectionId && !filterTest(others) ? 'library.fillCollection' : 'library.otherFilter';
  });
}
