import { Component, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { HAS_DEVICE_FOLDER } from '#services/backup/device-folder';

/** Stands beside an export's button, where the share sheet cannot save a file. */
@Component({
  selector: 'app-save-on-device',
  imports: [IonButton, TranslatePipe],
  template: `
    @if (isOffered) {
      <ion-button fill="outline" expand="block" [disabled]="disabled()" (click)="chosen.emit()">{{
        'backup.saveOnDevice' | translate
      }}</ion-button>
    }
  `,
  host: { '[style.display]': 'isOffered ? null : "none"' },
})
export class SaveOnDevice {
  readonly disabled = input(false);
  readonly chosen = output();

  protected readonly isOffered = HAS_DEVICE_FOLDER;
}
