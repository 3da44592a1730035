import { Component, computed, inject, signal, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { placementIn } from '#models/lookup/placement';
import { describeScan, isUnresolved, type ScanRow } from '#models/scanner/scan-row';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Prefill } from '#services/lookup/prefill';
import { Trail } from '#services/platform/trail';
import { ScanList } from '#services/scanner/scan-list';
import { ScannedIsbn } from '#services/scanner/scanned-isbn';
import { Dialogs } from '#shared/dialogs/dialogs';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';
import { TitleBar } from '#shared/shell/title-bar';
import { PlacementForm } from './placement-form';
import { ScannedBook } from './scanned-book';
import { Viewfinder } from './viewfinder';

@Component({
  selector: 'app-scanner-page',
  imports: [
    IonButton,
    IonContent,
    IonHeader,
    Outcome,
    PlacementForm,
    ScannedBook,
    TitleBar,
    TranslatePipe,
    Viewfinder,
  ],
  templateUrl: './scanner-page.html',
  styleUrl: './scanner-page.scss',
})
export class ScannerPage {
  private readonly router = inject(Router);
  private readonly navigation = inject(NavController);
  private readonly dialogs = inject(Dialogs);
  private readonly prefill = inject(Prefill);
  private readonly scannedIsbn = inject(ScannedIsbn);
  private readonly viewfinder = viewChild.required(Viewfinder);
  private readonly placementForm = viewChild.required(PlacementForm);
  private readonly lastScan = signal<{ isbn13: string; isNew: boolean } | null>(null);
  protected readonly trail = inject(Trail);
  protected readonly list = inject(ScanList);

  protected readonly isMany = signal(this.list.rows().length > 0);
  protected readonly task = new Task();
  protected readonly unresolved = computed(() => this.list.rows().filter(isUnresolved));
  protected readonly news = computed(() => {
    const scan = this.lastScan();
    const row = this.list.rows().find(({ isbn13 }) => isbn13 === scan?.isbn13);
    return scan && row && this.isMany() ? describeScan(row, scan.isNew) : null;
  });

  constructor() {
    if (this.list.rows().length === 0) this.list.place(placementIn(inject(CatalogQuery).filter()));
  }

  ionViewDidEnter(): void {
    this.viewfinder().start();
  }

  /** Not sooner: iOS announces a swipe back that may yet be called off. */
  ionViewDidLeave(): void {
    this.viewfinder().stop();
  }

  protected async take(isbn13: string): Promise<void> {
    const isSlidingAway = !this.router.url.startsWith('/scan');
    if (isSlidingAway) return;
    if (!this.isMany()) {
      this.scannedIsbn.offer(isbn13);
      return this.showAddBook();
    }
    await this.task.attempt(async () => {
      this.lastScan.set({ isbn13, isNew: await this.list.add(isbn13) });
    });
  }

  protected showAddBook(): void {
    this.viewfinder().stop();
    void this.navigation.navigateBack('/add', { replaceUrl: true });
  }

  protected addManually({ isbn13 }: ScanRow): void {
    const { shelfLocation, collectionIds } = this.list.placement();
    const fields = { isbn13, shelfLocation, owned: true, wishlist: false };
    this.prefill.offer({ fields, collectionIds });
    void this.navigation.navigateForward('/books/new');
  }

  protected async clear(): Promise<void> {
    const question = { title: 'scan.clearTitle', message: 'scan.clearMessage', yes: 'scan.clear' };
    if (await this.dialogs.confirm({ ...question, isDestructive: true })) {
      this.list.drop(this.list.rows());
    }
  }

  protected save(): Promise<void> {
    return this.task.run(async () => {
      const placement = await this.placementForm().confirm();
      if (!placement) return;
      this.task.succeed({ key: 'scan.saved', params: { count: await this.list.save(placement) } });
    });
  }
}
