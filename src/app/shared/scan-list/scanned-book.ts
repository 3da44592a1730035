import {
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { authorLine } from '#models/catalog/catalog-entry';
import { type Edition, imprintOf } from '#models/lookup/edition';
import { isKnown, isUnresolved, needsAnswer, type ScanRow } from '#models/scanner/scan-row';
import { describeCopies, describeWish, titleOf } from '#models/scanner/scan-words';
import { Prefill } from '#services/lookup/prefill';
import { ScanList } from '#services/scanner/scan-list';
import { ScanLookups } from '#services/scanner/scan-lookups';
import { ScanRows } from '#services/scanner/scan-rows';
import { BookCover } from '#shared/book/book-cover';
import { EditionCard } from '#shared/lookup/edition-card';
import { IconButton } from '#shared/controls/icon-button';
import { OwnVolumes } from '#shared/series/own-volumes';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { collectionNamesOf } from './collection-names';

/** One row of the list: what is known of a scanned book, and what can be done about it. */
@Component({
  selector: 'app-scanned-book',
  imports: [BookCover, EditionCard, IconButton, IonSpinner, MessagePipe, OwnVolumes, TranslatePipe],
  templateUrl: './scanned-book.html',
  styleUrl: './scanned-book.scss',
  host: { role: 'listitem' },
})
export class ScannedBook {
  private readonly list = inject(ScanList);
  private readonly prefill = inject(Prefill);
  private readonly navigation = inject(NavController);
  private readonly opener = viewChild<ElementRef<HTMLElement>>('opener');
  protected readonly rows = inject(ScanRows);
  protected readonly lookups = inject(ScanLookups);

  readonly row = input.required<ScanRow>();

  protected readonly dropIcon = closeOutline;
  protected readonly isChoosing = signal(false);
  protected readonly edition = computed(() => this.row().editions[0]);
  protected readonly otherEditions = computed(() => this.row().editions.slice(1));
  protected readonly title = computed(() => titleOf(this.row()));
  protected readonly authors = computed(() => authorLine(this.edition()?.fields.authors ?? []));
  protected readonly copies = computed(() => describeCopies(this.row().copies));
  protected readonly offersManual = computed(() => {
    const row = this.row();
    return isUnresolved(row) && !needsAnswer(row) && row.answer !== 'bought';
  });
  private readonly placement = computed(() => this.list.placementOf(this.row()));
  private readonly collectionNames = collectionNamesOf(this.placement);
  protected readonly place = computed(() => {
    const parts = [this.placement().shelfLocation, this.collectionNames()];
    return isKnown(this.row()) ? '' : parts.filter(Boolean).join(' · ');
  });
  protected readonly imprintOf = imprintOf;
  protected readonly describeWish = describeWish;

  protected choose(edition: Edition): void {
    this.list.choose(this.row(), edition);
    this.isChoosing.set(false);
    this.opener()?.nativeElement.focus();
  }

  protected toggle(answer: ScanRow['answer']): void {
    this.list.answer(this.row(), answer === this.row().answer ? null : answer);
  }

  protected addManually(): void {
    const { shelfLocation, collectionIds } = this.placement();
    const fields = { isbn13: this.row().isbn13, shelfLocation, owned: true, wishlist: false };
    this.prefill.offer({ fields, collectionIds });
    void this.navigation.navigateForward('/books/new');
  }
}
