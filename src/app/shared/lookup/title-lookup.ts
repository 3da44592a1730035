import {
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { Subject, switchMap } from 'rxjs';
import type { TitleQuery } from '#models/lookup/book-source';
import type { Edition } from '#models/lookup/edition';
import type { Message } from '#models/text/message';
import { tidyLine } from '#models/text/text';
import { Lookup } from '#services/lookup/lookup';
import { Field } from '#shared/controls/field';
import { LookupResults } from './lookup-results';
import { Modal } from '#shared/dialogs/modal';

/** Finds editions of a book that has no ISBN. It sends nothing until its button is tapped. */
@Component({
  selector: 'app-title-lookup',
  imports: [Field, IonButton, LookupResults, Modal, TranslatePipe],
  template: `
    <dialog #modal [appModal]="'lookup.byTitle' | translate" (close)="closed.emit()">
      <h2>{{ 'lookup.byTitle' | translate }}</h2>
      <form #form class="stack" (submit)="$event.preventDefault(); find()">
        <app-field [label]="'book.title' | translate" [error]="error()">
          <input
            #control
            #titleField
            class="control"
            type="text"
            autocomplete="off"
            [value]="start().title"
            (input)="error.set(null)"
          />
        </app-field>
        <app-field [label]="'lookup.author' | translate">
          <input
            #control
            #authorField
            class="control"
            type="text"
            autocomplete="off"
            [value]="start().author"
          />
        </app-field>
        <p class="hint">
          {{
            (library() ? 'lookup.titleHintLibrary' : 'lookup.titleHint')
              | translate: { library: library() }
          }}
        </p>
        <ion-button type="submit">{{ 'lookup.findEditions' | translate }}</ion-button>
      </form>
      @if (result(); as state) {
        <app-lookup-results
          noMatch="lookup.noTitleMatch"
          [state]="state"
          [exceptId]="exceptId()"
          (picked)="picked.emit($event); modal.dialog.close()"
        />
      }
    </dialog>
  `,
})
export class TitleLookup {
  private readonly lookup = inject(Lookup);
  private readonly requests = new Subject<TitleQuery>();
  private readonly titleField = viewChild.required<ElementRef<HTMLInputElement>>('titleField');
  private readonly authorField = viewChild.required<ElementRef<HTMLInputElement>>('authorField');
  private readonly form = viewChild.required<ElementRef<HTMLFormElement>>('form');

  readonly start = input<TitleQuery>({ title: '', author: '' });
  readonly exceptId = input<string>();
  readonly picked = output<Edition>();
  readonly closed = output();

  protected readonly library = computed(() => this.lookup.libraryFor(this.start())?.name);
  protected readonly error = signal<Message | null>(null);
  protected readonly result = toSignal(
    this.requests.pipe(switchMap((query) => this.lookup.byTitle(query))),
  );

  protected find(): void {
    const title = tidyLine(this.titleField().nativeElement.value);
    if (!title) return this.error.set({ key: 'invalid.titleRequired' });
    const author = tidyLine(this.authorField().nativeElement.value);
    this.requests.next({ ...this.start(), title, author });
    // On a phone, the keyboard would hide the cards.
    const focused = this.form().nativeElement.querySelector<HTMLElement>('input:focus');
    if (matchMedia('(pointer: coarse)').matches) focused?.blur();
  }
}
