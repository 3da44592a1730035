import { Component, effect, inject, signal, untracked } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import type { HasUnsavedChanges } from '#guards/unsaved-changes';
import type { Report } from '#models/text/message';
import { ParkedForm } from '#services/book/parked-form';
import { Trail } from '#services/platform/trail';
import { Language } from '#services/settings/language';
import { Entitlements } from '#services/unlock/entitlements';
import { type Offer, Purchases } from '#services/unlock/purchases';
import { Outcome } from '#shared/tasks/outcome';
import { TitleBar } from '#shared/shell/title-bar';
import { Bookplate } from './bookplate';

@Component({
  selector: 'app-unlock-page',
  imports: [Bookplate, IonButton, IonContent, IonHeader, Outcome, TitleBar, TranslatePipe],
  templateUrl: './unlock-page.html',
  styleUrl: './unlock-page.scss',
})
export class UnlockPage implements HasUnsavedChanges {
  private readonly parkedForm = inject(ParkedForm);
  private readonly purchases = inject(Purchases);
  private readonly navigation = inject(NavController);
  private readonly query = inject(ActivatedRoute).snapshot.queryParamMap;
  private readonly isShowing = signal(false);
  protected readonly trail = inject(Trail);
  protected readonly language = inject(Language).current;
  protected readonly isUnlocked = inject(Entitlements).isUnlocked;
  protected readonly isAsking = this.purchases.isAsking;
  /** Undefined until the store has answered. */
  protected readonly offer = signal<Offer | null | undefined>(undefined);
  protected readonly answer = signal<Report | null>(null);

  constructor() {
    void this.loadOffer();
    // A purchase may also be approved while the reader only waits here.
    effect(() => {
      const next = this.query.get('next');
      if (!next || !this.isUnlocked() || !this.isShowing()) return;
      untracked(() => void this.navigation.navigateForward(next, { replaceUrl: true }));
    });
  }

  ionViewDidEnter(): void {
    this.isShowing.set(true);
  }

  ionViewWillLeave(): void {
    this.isShowing.set(false);
  }

  /** Those of a form that waits beneath this screen. */
  hasUnsavedChanges(nextUrl: string): boolean {
    const form = this.parkedForm.current;
    return form !== undefined && form.hasChanges && form.url !== nextUrl;
  }

  protected async ask(request: 'buy' | 'restore'): Promise<void> {
    if (this.isAsking()) return;
    this.answer.set(null);
    this.answer.set(await this.purchases.ask(request));
    if (!this.offer() && !this.answer()?.isFailure) await this.loadOffer();
  }

  private async loadOffer(): Promise<void> {
    this.offer.set(await this.purchases.offer());
  }
}
