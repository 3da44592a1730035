import {
  afterNextRender,
  Component,
  ElementRef,
  inject,
  input,
  model,
  output,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Message } from '#models/text/message';
import { Field } from '#shared/controls/field';

/** A text that is written in its place on the page. Further fields are its content. */
@Component({
  selector: 'app-writing-form',
  imports: [Field, IonButton, TranslatePipe],
  template: `
    <form class="stack" (submit)="$event.preventDefault(); saved.emit()">
      <app-field [label]="label() | translate" [error]="error()">
        <textarea
          #control
          class="control"
          rows="4"
          [value]="text()"
          (input)="text.set(control.value)"
        ></textarea>
      </app-field>
      <ng-content />
      <div class="actions">
        <ion-button (click)="saved.emit()">{{ 'actions.save' | translate }}</ion-button>
        <ion-button fill="outline" (click)="cancelled.emit()">{{
          'actions.cancel' | translate
        }}</ion-button>
        <ng-content select="button" />
      </div>
    </form>
  `,
  styles: `
    :host {
      display: block;
      scroll-margin-block: 24px;
    }
    textarea {
      max-height: min(24rem, 45vh);
      font-family: var(--serif);
      line-height: 1.55;
    }
  `,
})
export class WritingForm {
  private readonly area = viewChild.required<ElementRef<HTMLTextAreaElement>>('control');

  readonly label = input.required<string>();
  readonly text = model.required<string>();
  readonly error = input<Message | null>(null);
  readonly saved = output();
  readonly cancelled = output();

  constructor() {
    const form = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      this.area().nativeElement.focus();
      form.scrollIntoView({ block: 'nearest' });
    });
  }
}
