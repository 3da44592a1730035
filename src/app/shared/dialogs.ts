import { inject, Injectable } from '@angular/core';
import { AlertController } from '@ionic/angular/alert-controller';
import { describeFailure, type Message } from '../models/text/problem';
import { Language } from '../services/settings/language';

interface Question {
  title: Message | string;
  message: Message | string;
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly alerts = inject(AlertController);
  private readonly language = inject(Language);
  private isAsking = false;

  /** A second question while one is open, as from a double tap, is answered with no. */
  async confirm({ title, message, yes, no, isDestructive }: Question): Promise<boolean> {
    if (this.isAsking) return false;
    this.isAsking = true;
    const role = isDestructive ? 'destructive' : 'confirm';
    try {
      const alert = await this.alerts.create({
        header: this.language.text(title),
        message: this.language.text(message),
        buttons: [
          { text: this.language.text(no ?? 'actions.cancel'), role: 'cancel' },
          { text: this.language.text(yes), role },
        ],
      });
      void alert.present();
      return (await alert.onDidDismiss()).role === role;
    } finally {
      this.isAsking = false;
    }
  }

  /** Waits for a write and tells the reader if it fails. Answers whether it worked. */
  async attempt(write: Promise<unknown>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      const alert = await this.alerts.create({
        header: this.language.text('errors.notSaved'),
        message: this.language.text(describeFailure(error)),
        buttons: [this.language.text('actions.ok')],
      });
      void alert.present();
      return false;
    }
  }
}
