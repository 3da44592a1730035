import { inject, Injectable } from '@angular/core';
import { AlertController } from '@ionic/angular/alert-controller';
import { describeFailure } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { Language } from '#services/settings/language';

type Text = Message | string;

interface Question {
  title: Text;
  message: Text;
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

/** A button: the key of its text, and its role for Ionic. */
type Answer = [key: string, role: string];

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly alerts = inject(AlertController);
  private readonly language = inject(Language);
  private isAsking = false;

  async confirm({ title, message, yes, no, isDestructive }: Question): Promise<boolean> {
    const role = isDestructive ? 'destructive' : 'confirm';
    const answers: Answer[] = [
      [no ?? 'actions.cancel', 'cancel'],
      [yes, role],
    ];
    return (await this.ask(title, message, answers)) === role;
  }

  /** Gives the key of the choice that the reader made, or null for none. */
  async choose<Key extends string>(
    title: Text,
    message: Text,
    keys: Key[],
    destructiveKey?: Key,
  ): Promise<Key | null> {
    const roleOf = (key: Key): string => (key === destructiveKey ? 'destructive' : key);
    const answers = keys.map((key): Answer => [key, roleOf(key)]);
    const role = await this.ask(title, message, [...answers, ['actions.cancel', 'cancel']]);
    return keys.find((key) => roleOf(key) === role) ?? null;
  }

  /** Waits for a write and tells the reader if it fails. Answers whether it worked. */
  async attempt(write: Promise<unknown>, title = 'errors.notSaved'): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      void this.show(title, describeFailure(error), [['actions.ok', 'cancel']]);
      return false;
    }
  }

  /** A second question while one is open, as from a held key, goes unanswered. */
  private async ask(title: Text, message: Text, answers: Answer[]): Promise<string | undefined> {
    if (this.isAsking) return undefined;
    this.isAsking = true;
    return this.show(title, message, answers).finally(() => (this.isAsking = false));
  }

  private async show(title: Text, message: Text, answers: Answer[]): Promise<string | undefined> {
    const alert = await this.alerts.create({
      header: this.language.text(title),
      message: this.language.text(message),
      buttons: answers.map(([key, role]) => ({ text: this.language.text(key), role })),
    });
    void alert.present();
    return (await alert.onDidDismiss()).role;
  }
}
