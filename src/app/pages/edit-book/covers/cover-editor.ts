import { Component, computed, DestroyRef, inject, input, type OnInit } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline, cloudDownloadOutline, imageOutline } from 'ionicons/icons';
import { parseIsbn } from '#models/book/isbn';
import { describeFailure } from '#models/failures/problem';
import { ImageResizer } from '#services/covers/image-resizer';
import { PhotoPicker, type PhotoSource } from '#services/covers/photo-picker';
import { RemoteCovers } from '#services/lookup/remote-covers';
import { Entitlements } from '#services/unlock/entitlements';
import { BookCover } from '#shared/book/book-cover';
import { Icon } from '#shared/controls/icon';
import { IconButton } from '#shared/controls/icon-button';
import { LockBadge } from '#shared/shell/lock-badge';
import { Outcome } from '#shared/tasks/outcome';
import { cameraIcon } from '#shared/shell/unlock-icons';
import type { CoverDraft } from './cover-draft';
import { FormParking } from '../form-parking';

@Component({
  selector: 'app-cover-editor',
  imports: [BookCover, IconButton, IonButton, Icon, IonSpinner, LockBadge, Outcome, TranslatePipe],
  templateUrl: './cover-editor.html',
  styleUrl: './cover-editor.scss',
})
export class CoverEditor implements OnInit {
  private readonly destroyRef = inject(DestroyRef);
  private readonly images = inject(ImageResizer);
  private readonly picker = inject(PhotoPicker);
  private readonly remoteCovers = inject(RemoteCovers);
  private readonly entitlements = inject(Entitlements);
  private readonly parking = inject(FormParking);

  readonly draft = input.required<CoverDraft>();
  /** As it is typed. */
  readonly isbn = input.required<string | null>();

  protected readonly isbn13 = computed(() => parseIsbn(this.isbn() ?? ''));
  protected readonly isBusy = computed(
    () => this.draft().isFetching() || this.draft().preparing().length > 0,
  );
  protected readonly icons = {
    add: imageOutline,
    take: cameraIcon,
    fetch: cloudDownloadOutline,
    remove: closeOutline,
  };

  ngOnInit(): void {
    if (!this.parking.isResumed) return;
    this.picker.restored$
      .pipe(takeUntilDestroyed(this.destroyRef))
      .subscribe((read) => void this.receive(read));
  }

  protected addPhoto(source: PhotoSource): Promise<void> {
    return this.receive(() => this.parking.during(() => this.picker.pick(source)));
  }

  protected async takePhoto(): Promise<void> {
    const { isUnlocked } = this.entitlements;
    if (!isUnlocked()) await this.parking.visitUnlock();
    if (isUnlocked()) await this.addPhoto('camera');
  }

  protected fetchCover(isbn13: string): Promise<void> {
    return this.attempt((draft) => draft.fetch(this.remoteCovers.fetchByIsbn(isbn13)));
  }

  private receive(getPhoto: () => Promise<Blob | null>): Promise<void> {
    return this.attempt(async (draft) => {
      const photo = await getPhoto();
      if (photo) await draft.prepare(this.images.makeCover(photo, 'user_photo'));
    });
  }

  private async attempt(work: (draft: CoverDraft) => Promise<void>): Promise<void> {
    const draft = this.draft();
    if (draft.hasRoom())
      await work(draft).catch((error) => draft.error.set(describeFailure(error)));
  }
}
