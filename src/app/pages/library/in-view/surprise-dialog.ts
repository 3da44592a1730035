import { Component, input, type OnInit, output, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { authorLine } from '#models/catalog/entry-values';
import { Lots } from '#models/catalog/readings/lots';
import { BookCover } from '#shared/book/book-cover';
import { StatusBadge } from '#shared/book/status-badge';
import { Modal } from '#shared/dialogs/modal';
import { LoanLine } from '../bookcase/loan-line';

/** One of the books in view, drawn by lot. */
@Component({
  selector: 'app-surprise-dialog',
  imports: [BookCover, IonButton, LoanLine, Modal, RouterLink, StatusBadge, TranslatePipe],
  templateUrl: './surprise-dialog.html',
  styleUrl: './surprise-dialog.scss',
})
export class SurpriseDialog implements OnInit {
  readonly entries = input.required<readonly CatalogEntry[]>();
  readonly closed = output();

  private lots?: Lots<CatalogEntry>;
  protected readonly authorLine = authorLine;
  protected readonly drawn = signal<CatalogEntry | undefined>(undefined);

  ngOnInit(): void {
    this.lots = new Lots(this.entries());
    this.draw();
  }

  protected draw(): void {
    this.drawn.set(this.lots?.draw());
  }
}
