import { Component, computed, type ElementRef, inject, signal, viewChild } from '@angular/core';
import { takeUntilDestroyed, toSignal } from '@angular/core/rxjs-interop';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { of, Subject, switchMap } from 'rxjs';
import type { Edition } from '#models/lookup/edition';
import { parseIsbn } from '#models/book/isbn';
import type { Message } from '#models/text/message';
import { Lookup } from '#services/lookup/lookup';
import { Prefill } from '#services/lookup/prefill';
import { Trail } from '#services/platform/trail';
import { ScannedIsbn } from '#services/scanner/scanned-isbn';
import { Entitlements } from '#services/unlock/entitlements';
import { Field } from '#shared/controls/field';
import { LockBadge } from '#shared/shell/lock-badge';
import { TitleBar } from '#shared/shell/title-bar';
import { FinalX } from '#shared/controls/final-x';
import { Icon } from '#shared/controls/icon';
import { LookupResults } from '#shared/lookup/lookup-results';
import { TitleLookup } from '#shared/lookup/title-lookup';
import { WaitingBooks } from '#shared/scan-list/waiting-books';
import { ICONS } from './icons';
import { IsbnInLibrary } from './isbn-in-library';

function hasTouchKeyboard(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}

@Component({
  selector: 'app-add-book-page',
  imports: [
    Field,
    FinalX,
    IonButton,
    IonContent,
    IonHeader,
    Icon,
    IsbnInLibrary,
    LockBadge,
    LookupResults,
    RouterLink,
    TitleBar,
    TitleLookup,
    TranslatePipe,
    WaitingBooks,
  ],
  templateUrl: './add-book-page.html',
  styleUrl: './add-book-page.scss',
})
export class AddBookPage {
  private readonly lookup = inject(Lookup);
  private readonly prefill = inject(Prefill);
  private readonly scannedIsbn = inject(ScannedIsbn);
  private readonly requests = new Subject<string | null>();
  private readonly isbnInput = viewChild.required<ElementRef<HTMLInputElement>>('control');
  private readonly navigation = inject(NavController);
  protected readonly trail = inject(Trail);

  protected readonly icons = ICONS;
  protected readonly isUnlocked = inject(Entitlements).isUnlocked;
  protected readonly typed = signal('');
  protected readonly isbn13 = computed(() => parseIsbn(this.typed()));
  protected readonly isFindingTitle = signal(false);
  protected readonly error = signal<Message | null>(null);
  /** A new request drops the earlier one, so a late reply to that is never seen. */
  protected readonly result = toSignal(
    this.requests.pipe(switchMap((isbn13) => (isbn13 ? this.lookup.byIsbn(isbn13) : of(null)))),
    { initialValue: null },
  );

  constructor() {
    this.prefill.saved$.pipe(takeUntilDestroyed()).subscribe(() => this.startOver(null));
  }

  ionViewWillEnter(): void {
    const isbn13 = this.scannedIsbn.take();
    if (isbn13) this.startOver(isbn13);
  }

  ionViewDidEnter(): void {
    // A reader who can scan has no use for the keyboard yet.
    if (this.result() || (this.isUnlocked() && hasTouchKeyboard())) return;
    this.isbnInput().nativeElement.focus({ preventScroll: true });
  }

  protected onTyped(text: string): void {
    this.error.set(null);
    this.typed.set(text);
    if (this.result()?.isbn13 !== this.isbn13()) this.requests.next(null);
  }

  protected lookUp(event: Event): void {
    event.preventDefault();
    const input = this.isbnInput().nativeElement;
    const isbn13 = parseIsbn(input.value);
    this.error.set(isbn13 ? null : { key: 'invalid.isbn' });
    const running = this.result();
    if (running?.pending && running.isbn13 === isbn13) return;
    this.requests.next(isbn13);
    // On a phone, the keyboard would hide the cards.
    if (isbn13 && hasTouchKeyboard()) input.blur();
  }

  protected pick(edition: Edition): void {
    this.prefill.offer(this.prefill.draftOf(edition));
    void this.navigation.navigateForward('/books/new');
  }

  protected scan(): void {
    void this.navigation.navigateForward('/scan');
  }

  protected addManually(): void {
    const typed = this.isbnInput().nativeElement.value;
    this.prefill.offer({ fields: { isbn13: parseIsbn(typed) ?? typed } });
    void this.navigation.navigateForward('/books/new');
  }

  private startOver(isbn13: string | null): void {
    this.isbnInput().nativeElement.value = isbn13 ?? '';
    this.typed.set(isbn13 ?? '');
    this.error.set(null);
    this.requests.next(isbn13);
  }
}
