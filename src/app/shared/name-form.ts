import {
  afterNextRender,
  Component,
  type ElementRef,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { describeFailure, type Message } from '../models/text/problem';
import type { KnownKind } from '../services/catalog/known-values';
import { Field } from './field';
import { Suggest } from './suggest';

/** Takes a new name for a collection or a shelf. A name that is refused stays in the field. */
@Component({
  selector: 'app-name-form',
  imports: [Field, IonButton, Suggest, TranslatePipe],
  template: `
    <form (submit)="submit($event)">
      <app-field [label]="label() | translate" [error]="error()">
        <div class="with-button wrapping">
          <input
            #control
            class="control"
            type="text"
            autocomplete="off"
            enterkeyhint="done"
            [appSuggest]="suggest()"
            [value]="currentName()"
            (input)="error.set(null)"
            (keydown.escape)="cancelled.emit()"
          />
          @if (currentName()) {
            <ion-button fill="outline" (click)="cancelled.emit()">{{
              'actions.cancel' | translate
            }}</ion-button>
          }
          <ion-button type="submit">{{ action() | translate }}</ion-button>
        </div>
      </app-field>
    </form>
  `,
})
export class NameForm {
  readonly label = input.required<string>();
  readonly action = input.required<string>();
  readonly currentName = input('');
  readonly suggest = input<KnownKind | null>(null);
  readonly save = input.required<(name: string) => Promise<unknown>>();
  readonly cancelled = output();

  private readonly nameInput = viewChild.required<ElementRef<HTMLInputElement>>('control');
  private isSaving = false;
  protected readonly error = signal<Message | null>(null);

  constructor() {
    afterNextRender(() => {
      if (!this.currentName()) return;
      this.nameInput().nativeElement.focus();
      this.nameInput().nativeElement.select();
    });
  }

  protected async submit(event: Event): Promise<void> {
    event.preventDefault();
    if (this.isSaving) return;
    this.isSaving = true;
    const input = this.nameInput().nativeElement;
    const name = input.value;
    try {
      await this.save()(name);
      if (input.value === name && !this.currentName()) input.value = '';
    } catch (error) {
      this.error.set(describeFailure(error));
    }
    this.isSaving = false;
  }
}
