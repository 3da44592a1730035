import {
  afterNextRender,
  afterRenderEffect,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NavigationStart, Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import type { Work } from '../models/authors/work';
import { authorLine } from '../models/catalog/catalog-entry';
import { languageName } from '../models/settings/language';
import { describeFailure, type Message } from '../models/text/problem';
import { Wishlist } from '../services/authors/wishlist';
import { Language } from '../services/settings/language';
import { takeBackButton } from './dialog-back';
import { IconButton } from './icon-button';
import { Outcome } from './outcome';
import { WorkCover } from './work-cover';

/** A work's catalogue card, from which it goes onto the wishlist. */
@Component({
  selector: 'app-work-preview',
  imports: [IconButton, IonButton, Outcome, RouterLink, TranslatePipe, WorkCover],
  templateUrl: './work-preview.html',
  styleUrl: './work-preview.scss',
})
export class WorkPreview {
  private readonly wishlist = inject(Wishlist);
  private readonly locale = inject(Language).locale;
  private readonly dialog = viewChild.required<ElementRef<HTMLDialogElement>>('dialog');
  private readonly heading = viewChild.required<ElementRef<HTMLElement>>('heading');

  readonly work = input.required<Work>();
  readonly closed = output();

  protected readonly closeIcon = closeOutline;
  protected readonly added: Message = { key: 'author.added' };
  protected readonly bookId = signal<string | null>(null);
  protected readonly failure = signal<Message | null>(null);
  protected readonly lacksCover = signal(false);
  protected readonly authors = computed(() => authorLine(this.work().fields.authors));
  protected readonly languageName = computed(() =>
    languageName(this.work().fields.language ?? 'und', this.locale()),
  );

  constructor() {
    afterNextRender(() => this.dialog().nativeElement.showModal());
    // Also once the button that had the focus has gone.
    afterRenderEffect(() => {
      this.bookId();
      this.heading().nativeElement.focus({ preventScroll: true });
    });
    takeBackButton(() => this.close());
    // Left open on a screen that is hidden, it would block the next one.
    inject(Router)
      .events.pipe(takeUntilDestroyed())
      .subscribe((event) => event instanceof NavigationStart && this.close());
  }

  protected close(): void {
    this.dialog().nativeElement.close();
  }

  protected async add(): Promise<void> {
    if (this.bookId()) return;
    this.failure.set(null);
    try {
      const { bookId, coverSaved } = await this.wishlist.add(this.work());
      this.bookId.set(bookId);
      this.lacksCover.set(!(await coverSaved));
    } catch (error) {
      this.failure.set(describeFailure(error));
    }
  }
}
