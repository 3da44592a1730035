import {
  afterNextRender,
  Component,
  type ElementRef,
  input,
  output,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { KnownKind } from '#services/catalog/known-values';
import { Field } from './field';
import { Suggest } from './suggest';
import { Task } from '#shared/tasks/task';

/** Takes a new name for a collection, a shelf or the like. A name that is refused stays in the field. */
@Component({
  selector: 'app-name-form',
  imports: [Field, IonButton, Suggest, TranslatePipe],
  template: `
    <form (submit)="submit($event)">
      <app-field [label]="label() | translate" [error]="task.failure()">
        <div class="with-button wrapping">
          <input
            #control
            class="control"
            type="text"
            autocomplete="off"
            enterkeyhint="done"
            [appSuggest]="suggest()"
            [value]="currentName()"
            (input)="task.clear()"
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
  protected readonly task = new Task();

  constructor() {
    afterNextRender(() => {
      if (!this.currentName()) return;
      this.nameInput().nativeElement.focus();
      this.nameInput().nativeElement.select();
    });
  }

  protected submit(event: Event): Promise<void> {
    event.preventDefault();
    const input = this.nameInput().nativeElement;
    const name = input.value;
    return this.task.run(async () => {
      await this.save()(name);
      if (input.value === name && !this.currentName()) input.value = '';
    });
  }
}
