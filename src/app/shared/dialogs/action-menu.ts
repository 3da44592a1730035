import { inject, Injectable } from '@angular/core';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import type { Message } from '#models/text/message';
import { Language } from '#services/settings/language';

/** The key of a menu item's text, and what the item does. */
export type MenuItem = [key: string, act: () => unknown];

@Injectable({ providedIn: 'root' })
export class ActionMenu {
  private readonly sheets = inject(ActionSheetController);
  private readonly language = inject(Language);

  async open(header: Message | string, items: MenuItem[]): Promise<void> {
    const sheet = await this.sheets.create({
      header: typeof header === 'string' ? header : this.language.text(header),
      buttons: [
        ...items.map(([key, act]) => ({
          text: this.language.text(key),
          role: key === 'actions.delete' ? 'destructive' : undefined,
          data: { act },
        })),
        { text: this.language.text('actions.cancel'), role: 'cancel' },
      ],
    });
    void sheet.present();
    // Only now, since a closing sheet takes the focus back to its button.
    (await sheet.onDidDismiss<{ act: () => unknown }>()).data?.act();
  }
}
