import { Injectable, signal } from '@angular/core';
import type { Message } from '#models/text/message';

/**
 * What the app did or failed to do on its own, or what can be undone. It is shown above every
 * screen until it is dismissed.
 */
@Injectable({ providedIn: 'root' })
export class Notices {
  readonly current = signal<(Message & { undo?: () => void }) | null>(null);
}
