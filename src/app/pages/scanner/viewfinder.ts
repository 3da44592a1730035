import {
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  type OnDestroy,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Subscription } from 'rxjs';
import type { Message } from '#models/text/message';
import { openAppSettings } from '#services/scanner/app-settings';
import { Scanner } from '#services/scanner/scanner';
import { IconButton } from '#shared/controls/icon-button';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Outcome } from '#shared/tasks/outcome';
import { lineIcon, torchIcon } from '#shared/shell/unlock-icons';

const FAULT_TEXTS = {
  starting: null,
  live: null,
  denied: 'camera.denied',
  missing: 'camera.missing',
  busy: 'camera.busy',
  broken: 'errors.notLoaded',
};
const FLASH_MS = 500;
const LENS_ICON = lineIcon(
  'M4 10a8.2 8.2 0 0 1 15-2.5M19.5 3.5V8H15M20 14a8.2 8.2 0 0 1-15 2.5M4.5 20.5V16H9M12 9.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5',
);
/** Without a poster, Android draws a grey play symbol until the first frame. */
const BLANK_POSTER = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';

/** The camera's picture with a line of text beneath it, or the reason why there is none. */
@Component({
  selector: 'app-viewfinder',
  imports: [IconButton, IonButton, MessagePipe, Outcome, TranslatePipe],
  providers: [Scanner],
  templateUrl: './viewfinder.html',
  styleUrl: './viewfinder.scss',
  host: { '[class.working]': '!fault()' },
})
export class Viewfinder implements OnDestroy {
  /** What came of the last scan. */
  readonly news = input<Message | null>(null);
  readonly scanned = output<string>();
  readonly typeIsbn = output();

  private readonly video = viewChild.required<ElementRef<HTMLVideoElement>>('video');
  private readonly frame = viewChild.required<ElementRef<HTMLElement>>('frame');
  private scanning?: Subscription;
  protected readonly scanner = inject(Scanner);
  protected readonly torchIcon = torchIcon;
  protected readonly lensIcon = LENS_ICON;
  protected readonly poster = BLANK_POSTER;
  protected readonly hasNoSettings = signal(false);
  protected readonly fault = computed(() => FAULT_TEXTS[this.scanner.state()]);
  protected readonly caption = computed((): Message => {
    if (this.scanner.state() === 'starting') return { key: 'camera.starting' };
    if (this.scanner.isOnOtherCode()) return { key: 'scan.otherCode' };
    return this.news() ?? { key: 'scan.aim' };
  });

  ngOnDestroy(): void {
    this.stop();
  }

  // Called by the page, since Ionic no longer updates the inputs of a screen that has been left.

  start(): void {
    this.scanning ??= this.scanner
      .scan(this.video().nativeElement)
      .subscribe((isbn13) => this.announce(isbn13));
  }

  stop(): void {
    this.scanning?.unsubscribe();
    this.scanning = undefined;
  }

  protected async openSettings(): Promise<void> {
    this.hasNoSettings.set(!(await openAppSettings()));
  }

  private announce(isbn13: string): void {
    this.frame().nativeElement.animate({ backgroundColor: ['#fff8', '#fff0'] }, FLASH_MS);
    this.scanned.emit(isbn13);
  }
}
