import { Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline, cloudDownloadOutline, imageOutline } from 'ionicons/icons';
import { parseIsbn } from '../../models/book/isbn';
import { describeFailure } from '../../models/text/problem';
import { ImageResizer } from '../../services/covers/image-resizer';
import { PhotoPicker } from '../../services/covers/photo-picker';
import { RemoteCovers } from '../../services/lookup/remote-covers';
import { BookCover } from '../../shared/book-cover';
import { IconButton } from '../../shared/icon-button';
import { Outcome } from '../../shared/outcome';
import type { CoverDraft } from './cover-draft';

@Component({
  selector: 'app-cover-editor',
  imports: [BookCover, IconButton, IonButton, IonIcon, IonSpinner, Outcome, TranslatePipe],
  templateUrl: './cover-editor.html',
  styleUrl: './cover-editor.scss',
  host: { class: 'stack' },
})
export class CoverEditor {
  private readonly images = inject(ImageResizer);
  private readonly picker = inject(PhotoPicker);
  private readonly remoteCovers = inject(RemoteCovers);

  readonly draft = input.required<CoverDraft>();
  /** As it is typed. */
  readonly isbn = input.required<string | null>();

  protected readonly isbn13 = computed(() => parseIsbn(this.isbn() ?? ''));
  protected readonly isBusy = computed(
    () => this.draft().isFetching() || this.draft().preparing().length > 0,
  );
  protected readonly icons = {
    add: imageOutline,
    fetch: cloudDownloadOutline,
    remove: closeOutline,
  };

  protected addPhoto(): Promise<void> {
    return this.attempt(async (draft) => {
      const photo = await this.picker.pick();
      if (photo) await draft.prepare(this.images.makeCover(photo, 'user_photo'));
    });
  }

  protected fetchCover(isbn13: string): Promise<void> {
    return this.attempt((draft) => draft.prepare(this.remoteCovers.fetchByIsbn(isbn13)));
  }

  private async attempt(work: (draft: CoverDraft) => Promise<void>): Promise<void> {
    const draft = this.draft();
    if (draft.hasRoom())
      await work(draft).catch((error) => draft.error.set(describeFailure(error)));
  }
}
