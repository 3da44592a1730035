import { Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline, imageOutline } from 'ionicons/icons';
import { describeFailure } from '../../models/text/problem';
import { ImageResizer } from '../../services/covers/image-resizer';
import { PhotoPicker } from '../../services/covers/photo-picker';
import { BookCover } from '../../shared/book-cover';
import { IconButton } from '../../shared/icon-button';
import { MessagePipe } from '../../shared/message-pipe';
import type { CoverDraft } from './cover-draft';

@Component({
  selector: 'app-cover-editor',
  imports: [BookCover, IconButton, IonButton, IonIcon, IonSpinner, MessagePipe, TranslatePipe],
  templateUrl: './cover-editor.html',
  styleUrl: './cover-editor.scss',
  host: { class: 'stack' },
})
export class CoverEditor {
  private readonly images = inject(ImageResizer);
  private readonly picker = inject(PhotoPicker);

  readonly draft = input.required<CoverDraft>();

  protected readonly icons = { add: imageOutline, remove: closeOutline };

  protected async addPhoto(): Promise<void> {
    const draft = this.draft();
    if (!draft.hasRoom()) return;
    try {
      const photo = await this.picker.pick();
      if (photo) await draft.prepare(this.images.makeCover(photo, 'user_photo'));
    } catch (error) {
      draft.error.set(describeFailure(error));
    }
  }
}
