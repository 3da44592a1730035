import { inject, Injectable } from '@angular/core';
import { ToastController } from '@ionic/angular/toast-controller';
import type { Message } from '#models/text/message';
import { Language } from '#services/settings/language';

const SHOWN_MS = 4000;
/** Above the buttons at the foot of a screen, which the reader may need next. */
const LIFT = '0 -4.5rem';

/** Good news that asks for nothing, and goes by itself. */
@Injectable({ providedIn: 'root' })
export class Toasts {
  private readonly toasts = inject(ToastController);
  private readonly language = inject(Language);

  async show(message: Message): Promise<void> {
    const toast = await this.toasts.create({
      message: this.language.text(message),
      duration: SHOWN_MS,
    });
    toast.style.translate = LIFT;
    await toast.present();
  }
}
