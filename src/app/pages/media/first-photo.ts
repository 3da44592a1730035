import { Component, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import { describeFailure } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { Books } from '#services/book/books';
import { ImageResizer } from '#services/covers/image-resizer';
import { PhotoPicker } from '#services/covers/photo-picker';
import { EmptyState } from '#shared/shell/empty-state';
import { Outcome } from '#shared/tasks/outcome';

/** What the viewer offers for a book with no image. */
@Component({
  selector: 'app-first-photo',
  imports: [EmptyState, IonButton, IonSpinner, Outcome, TranslatePipe],
  template: `
    <app-empty-state [heading]="'media.empty' | translate" [hint]="'media.emptyHint' | translate">
      @if (isSaving()) {
        <p class="busy" role="status">
          <ion-spinner aria-hidden="true" />{{ 'covers.loading' | translate }}
        </p>
      } @else {
        <ion-button (click)="add()">{{ 'covers.add' | translate }}</ion-button>
      }
      @if (failure(); as failure) {
        <app-outcome [message]="failure" [isFailure]="true" />
      }
    </app-empty-state>
  `,
  styles: `
    app-empty-state {
      min-height: 90%;
    }
  `,
})
export class FirstPhoto {
  private readonly books = inject(Books);
  private readonly images = inject(ImageResizer);
  private readonly picker = inject(PhotoPicker);

  readonly bookId = input.required<string>();

  protected readonly isSaving = signal(false);
  protected readonly failure = signal<Message | null>(null);

  protected async add(): Promise<void> {
    const bookId = this.bookId();
    this.failure.set(null);
    try {
      const photo = await this.picker.pick();
      if (!photo) return;
      this.isSaving.set(true);
      const cover = await this.images.makeCover(photo, 'user_photo');
      await this.books.update(bookId, { addCovers: [cover] });
    } catch (error) {
      this.failure.set(describeFailure(error));
      this.isSaving.set(false);
    }
  }
}
