import {
  Component,
  computed,
  inject,
  linkedSignal,
  signal,
  ViewEncapsulation,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { chevronBack, chevronForward } from 'ionicons/icons';
import { clip } from '#models/text/text';
import { Books } from '#services/book/books';
import { Dialogs } from '#shared/dialogs/dialogs';
import { IconButton } from '#shared/controls/icon-button';
import { OpenedBook } from '#shared/book/opened-book';
import { TitleBar } from '#shared/shell/title-bar';
import { FirstPhoto } from './first-photo';
import { Slides } from './slides';

@Component({
  selector: 'app-media-page',
  imports: [
    FirstPhoto,
    IconButton,
    IonButton,
    IonContent,
    IonHeader,
    Slides,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './media-page.html',
  styleUrl: './media-page.scss',
  // One rule reaches out to the tablet's side menu.
  encapsulation: ViewEncapsulation.None,
})
export class MediaPage {
  private readonly books = inject(Books);
  private readonly dialogs = inject(Dialogs);
  protected readonly opened = new OpenedBook();

  protected readonly icons = { previous: chevronBack, next: chevronForward };
  protected readonly title = computed(() => clip(this.opened.record()?.book.title ?? '', 50));
  protected readonly covers = computed(() => this.opened.record()?.covers ?? []);
  protected readonly mainId = computed(() => this.opened.record()?.book.mainCoverId ?? null);
  protected readonly isAsking = signal(false);
  /** A book that loses its last image is left, and not offered a new one. */
  protected readonly hadImages = linkedSignal<number, boolean>({
    source: () => this.covers().length,
    computation: (count, previous) => count > 0 || previous?.value === true,
  });

  constructor() {
    this.opened.leaveWhen(
      () => this.opened.record() === null || (this.hadImages() && this.covers().length === 0),
    );
  }

  protected setMain(mainCoverId: string): void {
    if (mainCoverId === this.mainId()) return;
    void this.dialogs.attempt(this.books.update(this.opened.id, { fields: { mainCoverId } }));
  }

  protected async delete(coverId: string): Promise<void> {
    this.isAsking.set(true);
    const isSure = await this.dialogs.confirm({
      title: 'media.deleteTitle',
      message: 'media.deleteMessage',
      yes: 'actions.delete',
      isDestructive: true,
    });
    this.isAsking.set(false);
    if (isSure)
      await this.dialogs.attempt(
        this.books.deleteCover(this.opened.id, coverId),
        'errors.notDeleted',
      );
  }
}
