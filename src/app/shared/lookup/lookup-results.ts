import { Component, input, output } from '@angular/core';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import type { Edition } from '#models/lookup/edition';
import type { LookupState } from '#services/lookup/lookup';
import { EditionCard } from './edition-card';
import { MessagePipe } from '#shared/tasks/message-pipe';

/** The cards of a lookup as they arrive, or why there are none. */
@Component({
  selector: 'app-lookup-results',
  imports: [EditionCard, IonSpinner, MessagePipe, TranslatePipe],
  templateUrl: './lookup-results.html',
  host: { class: 'stack' },
})
export class LookupResults {
  readonly state = input.required<LookupState>();
  readonly noMatch = input('lookup.noMatch');
  readonly exceptId = input<string>();
  readonly picked = output<Edition>();
}
