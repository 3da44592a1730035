import { Component, DestroyRef, inject, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { openExportTarget } from '#services/backup/export-target';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';
import { Almanac } from '../almanac';
import { Wording } from '../wording';
import { PictureSource } from './picture-source';
import { paintYear } from './year-picture';

/** Shows the picture of the year. It goes nowhere before a second tap. */
@Component({
  selector: 'app-share-dialog',
  imports: [IonButton, Modal, Outcome, TranslatePipe],
  providers: [PictureSource],
  template: `
    <dialog [appModal]="'year.picture' | translate" (close)="closed.emit()">
      <div class="picture">
        @if (picture(); as picture) {
          <img [src]="picture.url" [alt]="description" />
        }
      </div>
      <p class="hint">{{ 'year.pictureHint' | translate }}</p>
      @if (task.outcome(); as outcome) {
        <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure" />
      }
      <footer>
        <ion-button expand="block" [disabled]="!picture()" (click)="send()">{{
          'year.sendPicture' | translate
        }}</ion-button>
      </footer>
    </dialog>
  `,
  styles: `
    .picture {
      aspect-ratio: 4 / 5;
      outline: 1px solid var(--rule);
      background: var(--paper);
    }
    img {
      display: block;
      width: 100%;
    }
  `,
})
export class ShareDialog {
  private readonly almanac = inject(Almanac);
  private readonly amounts = inject(Wording).amountsOf(this.almanac.sums());

  readonly closed = output();

  protected readonly description = `${this.almanac.name()}: ${this.amounts.join(', ')}`;
  protected readonly picture = signal<{ png: Blob; url: string } | null>(null);
  protected readonly task = new Task();

  constructor() {
    const source = inject(PictureSource);
    inject(DestroyRef).onDestroy(() => URL.revokeObjectURL(this.picture()?.url ?? ''));
    void this.task.run(async () => {
      const png = await paintYear(await source.content());
      this.picture.set({ png, url: URL.createObjectURL(png) });
    });
  }

  protected send(): void {
    const png = this.picture()?.png;
    if (!png) return;
    void this.task.run(async () => {
      const target = await openExportTarget(`reading-${this.almanac.span()}.png`, png.type);
      await target.append(new Uint8Array(await png.arrayBuffer()));
      if ((await target.deliver()) === 'taken') this.task.succeed({ key: 'year.pictureSent' });
    });
  }
}
