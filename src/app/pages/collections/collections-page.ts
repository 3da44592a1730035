import { Component, computed, effect, inject, signal, viewChild } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { checkmarkCircleOutline } from 'ionicons/icons';
import { collectionsNamed } from '#models/catalog/search/search';
import { Collections } from '#services/book/collections';
import { Catalog } from '#services/catalog/catalog';
import { LibraryVisits, type RowPlace } from '#services/catalog/library-visits';
import { Selection } from '#services/catalog/selection';
import { IconButton } from '#shared/controls/icon-button';
import { NameForm } from '#shared/controls/name-form';
import { SearchBox } from '#shared/controls/search-box';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';
import { CollectionActions } from './collection-actions';
import { contentsOf } from './collection-contents';
import { CollectionList } from './collection-list';

/** Up to this many are found by eye. */
const FEW = 20;

@Component({
  selector: 'app-collections-page',
  imports: [
    CollectionActions,
    CollectionList,
    EmptyState,
    IconButton,
    IonContent,
    IonHeader,
    NameForm,
    SearchBox,
    TitleBar,
    TranslatePipe,
  ],
  providers: [Selection],
  templateUrl: './collections-page.html',
  styles: `
    .tools {
      padding-block: 0 10px;
    }
  `,
})
export class CollectionsPage {
  private readonly collections = inject(Collections);
  private readonly visits = inject(LibraryVisits);
  private readonly entries = inject(Catalog).entries;
  private readonly list = viewChild(CollectionList);
  protected readonly origin = this.visits.takeOrigin('collections');
  private readonly idToShow = signal<string | null>(null);
  protected readonly selection = inject(Selection);

  protected readonly selectIcon = checkmarkCircleOutline;
  protected readonly all = this.collections.all;
  protected readonly searched = signal(this.origin?.searched ?? '');
  protected readonly hasSearch = computed(() => this.all().length > FEW || this.searched() !== '');
  protected readonly found = computed(() => collectionsNamed(this.searched(), this.all()));
  /** Null until the books have loaded. */
  protected readonly contents = computed(() => {
    const entries = this.entries();
    return entries && contentsOf(entries);
  });

  constructor() {
    // A new collection joins the list a moment after it is stored.
    effect(() => {
      const [list, id] = [this.list(), this.idToShow()];
      const index = id ? this.found().findIndex((collection) => collection.id === id) : -1;
      if (!list || index < 0) return;
      this.idToShow.set(null);
      list.reveal(index);
    });
  }

  protected readonly create = async (name: string): Promise<void> =>
    this.show(await this.collections.create(name));

  protected show(id: string): void {
    this.searched.set('');
    this.idToShow.set(id);
  }

  protected open(collectionId: string, row: RowPlace): void {
    this.visits.open({ collectionId }, { list: 'collections', row, searched: this.searched() });
  }
}
