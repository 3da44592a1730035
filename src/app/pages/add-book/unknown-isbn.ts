import { Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Field } from '#shared/controls/field';

/** With no source to name the book, only the reader can tell whether another edition is here. */
@Component({
  selector: 'app-unknown-isbn',
  imports: [Field, IonButton, TranslatePipe],
  template: `
    <p role="status">
      <strong>{{ 'add.notInLibrary' | translate }}</strong>
      {{ 'add.otherEditionHint' | translate }}
    </p>
    <form (submit)="$event.preventDefault(); search(control.value)">
      <app-field [label]="'add.searchByTitle' | translate">
        <div class="with-button wrapping">
          <input #control class="control" type="text" autocomplete="off" enterkeyhint="search" />
          <ion-button type="submit" fill="outline">{{ 'add.search' | translate }}</ion-button>
        </div>
      </app-field>
    </form>
  `,
  styles: `
    :host(.callout) {
      --gap: 12px;
      border-color: var(--accent);
    }
  `,
  host: { class: 'callout stack' },
})
export class UnknownIsbn {
  private readonly query = inject(CatalogQuery);
  private readonly navigation = inject(NavController);

  protected search(title: string): void {
    this.query.filterBy({});
    this.query.search(title);
    void this.navigation.navigateBack('/library');
  }
}
