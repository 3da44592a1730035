import { Component, inject, input } from '@angular/core';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { TranslatePipe } from '@ngx-translate/core';
import { Dialogs } from './dialogs';

@Component({
  selector: 'app-ownership-toggles',
  imports: [IonToggle, TranslatePipe],
  template: `
    <ion-toggle
      justify="space-between"
      [checked]="owned()"
      (ionChange)="setOwned($event.detail.checked)"
    >
      {{ 'book.owned' | translate }}
    </ion-toggle>
    <ion-toggle
      justify="space-between"
      [checked]="wishlist()"
      (ionChange)="save()({ wishlist: $event.detail.checked })"
    >
      {{ 'book.wishlist' | translate }}
    </ion-toggle>
  `,
  styles: `
    :host {
      display: grid;
    }
  `,
})
export class OwnershipToggles {
  private readonly dialogs = inject(Dialogs);

  readonly owned = input.required<boolean>();
  readonly wishlist = input.required<boolean>();
  /** Answers whether the change was taken. */
  readonly save =
    input.required<
      (change: { owned: boolean } | { wishlist: boolean }) => boolean | Promise<boolean>
    >();

  protected async setOwned(owned: boolean): Promise<void> {
    if (!(await this.save()({ owned })) || !owned || !this.wishlist()) return;
    const shouldClear = await this.dialogs.confirm({
      title: 'wishlistOffer.title',
      message: 'wishlistOffer.message',
      yes: 'wishlistOffer.remove',
      no: 'wishlistOffer.keep',
    });
    if (shouldClear) await this.save()({ wishlist: false });
  }
}
