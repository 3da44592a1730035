import { Component, computed, inject, input, output, signal } from '@angular/core';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { authorLine } from '#models/catalog/catalog-entry';
import { type Edition, imprintOf } from '#models/lookup/edition';
import { describeCopies, isUnresolved, type ScanRow, titleOf } from '#models/scanner/scan-row';
import { ScanList } from '#services/scanner/scan-list';
import { BookCover } from '#shared/book/book-cover';
import { EditionCard } from '#shared/lookup/edition-card';
import { IconButton } from '#shared/controls/icon-button';
import { MessagePipe } from '#shared/tasks/message-pipe';

/** One row of the list: what is known of a scanned book, and what can be done about it. */
@Component({
  selector: 'app-scanned-book',
  imports: [BookCover, EditionCard, IconButton, IonSpinner, MessagePipe, TranslatePipe],
  templateUrl: './scanned-book.html',
  styleUrl: './scanned-book.scss',
  host: { role: 'listitem' },
})
export class ScannedBook {
  readonly row = input.required<ScanRow>();
  readonly addManually = output();

  protected readonly list = inject(ScanList);
  protected readonly dropIcon = closeOutline;
  protected readonly isChoosing = signal(false);
  protected readonly edition = computed(() => this.row().editions[0]);
  protected readonly otherEditions = computed(() => this.row().editions.slice(1));
  protected readonly title = computed(() => titleOf(this.row()));
  protected readonly authors = computed(() => authorLine(this.edition()?.fields.authors ?? []));
  protected readonly copies = computed(() => describeCopies(this.row().copies));
  protected readonly isUnresolved = computed(() => isUnresolved(this.row()));
  protected readonly imprintOf = imprintOf;

  protected choose(edition: Edition): void {
    this.list.choose(this.row(), edition);
    this.isChoosing.set(false);
  }
}
