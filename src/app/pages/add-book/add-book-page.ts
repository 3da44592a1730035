import { Component, type ElementRef, inject, signal, viewChild } from '@angular/core';
import { takeUntilDestroyed, toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { of, Subject, switchMap } from 'rxjs';
import type { Edition } from '../../models/lookup/edition';
import { parseIsbn } from '../../models/book/isbn';
import type { Message } from '../../models/text/problem';
import { Lookup } from '../../services/lookup/lookup';
import { Prefill } from '../../services/lookup/prefill';
import { Trail } from '../../services/platform/trail';
import { Field } from '../../shared/field';
import { MessagePipe } from '../../shared/message-pipe';
import { TitleBar } from '../../shared/title-bar';
import { EditionCard } from '../../shared/edition-card';
import { FinalX } from '../../shared/final-x';

@Component({
  selector: 'app-add-book-page',
  imports: [
    EditionCard,
    Field,
    FinalX,
    IonButton,
    IonContent,
    IonHeader,
    IonSpinner,
    MessagePipe,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './add-book-page.html',
  styles: `
    form .hint {
      margin-top: 10px;
    }
  `,
})
export default class AddBookPage {
  private readonly lookup = inject(Lookup);
  private readonly prefill = inject(Prefill);
  private readonly requests = new Subject<string | null>();
  private readonly isbnInput = viewChild.required<ElementRef<HTMLInputElement>>('control');
  private readonly navigation = inject(NavController);
  protected readonly trail = inject(Trail);

  protected readonly error = signal<Message | null>(null);
  /** A new request drops the earlier one, so a late reply to that is never seen. */
  protected readonly result = toSignal(
    this.requests.pipe(switchMap((isbn13) => (isbn13 ? this.lookup.byIsbn(isbn13) : of(null)))),
    { initialValue: null },
  );

  constructor() {
    this.prefill.saved$.pipe(takeUntilDestroyed()).subscribe(() => {
      this.isbnInput().nativeElement.value = '';
      this.error.set(null);
      this.requests.next(null);
    });
  }

  ionViewDidEnter(): void {
    if (!this.result()) this.isbnInput().nativeElement.focus({ preventScroll: true });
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
    if (isbn13 && matchMedia('(pointer: coarse)').matches) input.blur();
  }

  protected pick(edition: Edition): void {
    this.prefill.offerEdition(edition);
    void this.navigation.navigateForward('/books/new');
  }

  protected addManually(): void {
    const typed = this.isbnInput().nativeElement.value;
    this.prefill.offerIsbn(parseIsbn(typed) ?? typed);
    void this.navigation.navigateForward('/books/new');
  }
}
