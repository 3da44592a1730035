import { Component, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { Dialogs } from '#shared/dialogs/dialogs';

/** Native switches: Ionic's toggle would pull all of Angular's forms into the start. */
@Component({
  selector: 'app-ownership-toggles',
  imports: [TranslatePipe],
  template: `
    <label class="switch">
      {{ 'book.owned' | translate }}
      <input
        #ownedBox
        class="overlay-input"
        type="checkbox"
        role="switch"
        [checked]="owned()"
        (change)="setOwned(ownedBox.checked)"
      />
    </label>
    <label class="switch">
      {{ 'book.wishlist' | translate }}
      <input
        #wishBox
        class="overlay-input"
        type="checkbox"
        role="switch"
        [checked]="wishlist()"
        (change)="save()({ wishlist: wishBox.checked })"
      />
    </label>
  `,
  styleUrl: './ownership-toggles.scss',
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
