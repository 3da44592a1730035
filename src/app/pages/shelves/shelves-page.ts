import { afterNextRender, Component, computed, inject, Injector, signal } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { createOutline } from 'ionicons/icons';
import { type Shelf, shelfKey, shelfTest } from '#models/catalog/shelves';
import { Problem } from '#models/failures/problem';
import { tidyLine } from '#models/text/text';
import { BulkChanges } from '#services/book/bulk-changes';
import { Catalog } from '#services/catalog/catalog';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { LibraryVisits, type RowPlace } from '#services/catalog/library-visits';
import { Shelves } from '#services/catalog/shelves';
import { Dialogs } from '#shared/dialogs/dialogs';
import { EmptyState } from '#shared/shell/empty-state';
import { IconButton } from '#shared/controls/icon-button';
import { NameForm } from '#shared/controls/name-form';
import { NearRows } from '#shared/shell/near-rows';
import { TitleBar } from '#shared/shell/title-bar';

@Component({
  selector: 'app-shelves-page',
  imports: [
    EmptyState,
    IconButton,
    IonContent,
    IonHeader,
    NameForm,
    NearRows,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './shelves-page.html',
  styleUrl: './shelves-page.scss',
})
export default class ShelvesPage {
  private readonly bulk = inject(BulkChanges);
  private readonly query = inject(CatalogQuery);
  private readonly dialogs = inject(Dialogs);
  private readonly injector = inject(Injector);
  private readonly visits = inject(LibraryVisits);
  protected readonly entries = inject(Catalog).unsorted;
  protected readonly shelves = inject(Shelves).all;

  protected readonly origin = this.visits.takeOrigin('shelves');
  protected readonly renameIcon = createOutline;
  protected readonly renaming = signal<Shelf | null>(null);
  protected readonly unshelved = computed(() => this.entries()?.filter(shelfTest('')).length ?? 0);

  protected readonly rename = async (typed: string): Promise<void> => {
    const [shelf, name] = [this.renaming(), tidyLine(typed)];
    if (!shelf) return;
    if (!name) throw new Problem('invalid.nameRequired');
    const other = this.shelves().find(
      (known) => known.name !== shelf.name && shelfKey(known.name) === shelfKey(name),
    );
    if (other && !(await this.confirmMerge(shelf, other))) return;
    const ids = (this.entries() ?? []).filter(shelfTest(shelf.name)).map(({ id }) => id);
    const shelfLocation = other?.name ?? name;
    this.query.followShelf(shelf.name, shelfLocation);
    await this.bulk.apply(ids, { fields: { shelfLocation } });
    this.endRenaming();
  };

  protected endRenaming(): void {
    const index = this.shelves().findIndex(({ name }) => name === this.renaming()?.name);
    this.renaming.set(null);
    // The form that had the focus is gone.
    afterNextRender(() => document.getElementById(`rename-${Math.max(0, index)}`)?.focus(), {
      injector: this.injector,
    });
  }

  protected open(shelf: string, row: RowPlace): void {
    this.visits.open({ shelf }, { list: 'shelves', row });
  }

  private confirmMerge(shelf: Shelf, other: Shelf): Promise<boolean> {
    return this.dialogs.confirm({
      title: { key: 'shelves.mergeTitle', params: { name: other.name } },
      message: { key: 'shelves.mergeMessage', params: { ...shelf } },
      yes: 'shelves.merge',
    });
  }
}
