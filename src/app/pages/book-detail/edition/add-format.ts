import { Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { type Book, type Format, FORMATS } from '#models/book/book';
import { inOtherFormat } from '#models/book/other-format';
import { Prefill } from '#services/lookup/prefill';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';

/** Asks for the format, and opens a new book's form with what the two have in common. */
@Component({
  selector: 'app-add-format',
  imports: [IonButton, TranslatePipe],
  template: `<ion-button fill="outline" (click)="ask()">{{
    'detail.addFormat' | translate
  }}</ion-button>`,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class AddFormat {
  private readonly menu = inject(ActionMenu);
  private readonly navigation = inject(NavController);
  private readonly prefill = inject(Prefill);

  readonly book = input.required<Book>();

  protected ask(): void {
    const others = FORMATS.filter((format) => format !== this.book().format);
    const items = others.map((format): MenuItem => [`formats.${format}`, () => this.add(format)]);
    void this.menu.open({ key: 'detail.addFormat' }, items);
  }

  private add(format: Format): void {
    this.prefill.offer({ fields: inOtherFormat(this.book(), format), isOtherFormat: true });
    void this.navigation.navigateForward('/books/new');
  }
}
