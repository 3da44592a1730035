import { Component, computed, inject, signal } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { type Shelf, shelfKey, shelfTest } from '#models/catalog/shelves';
import { BulkChanges } from '#services/book/bulk-changes';
import { Catalog } from '#services/catalog/catalog';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { LibraryVisits, type RowPlace } from '#services/catalog/library-visits';
import { Shelves } from '#services/catalog/shelves';
import { Dialogs } from '#shared/dialogs/dialogs';
import { NameList } from '#shared/names/name-list';
import { FEW_NAMES, NameSearch } from '#shared/names/name-search';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';

@Component({
  selector: 'app-shelves-page',
  imports: [EmptyState, IonContent, IonHeader, NameList, NameSearch, TitleBar, TranslatePipe],
  templateUrl: './shelves-page.html',
})
export class ShelvesPage {
  private readonly bulk = inject(BulkChanges);
  private readonly query = inject(CatalogQuery);
  private readonly dialogs = inject(Dialogs);
  private readonly visits = inject(LibraryVisits);
  private readonly all = inject(Shelves).all;
  protected readonly entries = inject(Catalog).unsorted;

  protected readonly origin = this.visits.takeOrigin('shelves');
  protected readonly searched = signal(this.origin?.searched ?? '');
  protected readonly shelves = computed(() => this.all().map((one) => ({ ...one, key: one.name })));
  protected readonly hasSearch = computed(
    () => this.shelves().length > FEW_NAMES || this.searched() !== '',
  );
  protected readonly unshelved = computed(() => this.entries()?.filter(shelfTest('')).length ?? 0);

  protected readonly rename = async (shelf: Shelf, name: string): Promise<boolean> => {
    const other = this.shelves().find(
      (known) => known.name !== shelf.name && shelfKey(known.name) === shelfKey(name),
    );
    if (other && !(await this.confirmMerge(shelf, other))) return false;
    const ids = (this.entries() ?? []).filter(shelfTest(shelf.name)).map(({ id }) => id);
    const shelfLocation = other?.name ?? name;
    this.query.followShelf(shelf.name, shelfLocation);
    await this.bulk.apply(ids, { fields: { shelfLocation } });
    return true;
  };

  protected open(shelf: string, row: RowPlace): void {
    this.visits.open({ shelf }, { list: 'shelves', row, searched: this.searched() });
  }

  private confirmMerge(shelf: Shelf, other: Shelf): Promise<boolean> {
    return this.dialogs.confirm({
      title: { key: 'shelves.mergeTitle', params: { name: other.name } },
      message: { key: 'shelves.mergeMessage', params: { ...shelf } },
      yes: 'shelves.merge',
    });
  }
}
