import { Component, computed, inject, signal, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import { describeScan } from '#models/scanner/scan-words';
import { Trail } from '#services/platform/trail';
import { ScanList } from '#services/scanner/scan-list';
import { ScanRows } from '#services/scanner/scan-rows';
import { ScannedIsbn } from '#services/scanner/scanned-isbn';
import { ScanSheet } from '#shared/scan-list/scan-sheet';
import { Task } from '#shared/tasks/task';
import { TitleBar } from '#shared/shell/title-bar';
import { Viewfinder } from './viewfinder';

@Component({
  selector: 'app-scanner-page',
  imports: [IonContent, IonHeader, ScanSheet, TitleBar, TranslatePipe, Viewfinder],
  templateUrl: './scanner-page.html',
  styleUrl: './scanner-page.scss',
})
export class ScannerPage {
  private readonly router = inject(Router);
  private readonly navigation = inject(NavController);
  private readonly scannedIsbn = inject(ScannedIsbn);
  private readonly list = inject(ScanList);
  private readonly rows = inject(ScanRows).all;
  private readonly viewfinder = viewChild.required(Viewfinder);
  private readonly lastScan = signal<{ isbn13: string; isNew: boolean } | null>(null);
  protected readonly trail = inject(Trail);

  protected readonly isMany = signal(this.rows().length > 0);
  protected readonly task = new Task();
  protected readonly news = computed(() => {
    const scan = this.lastScan();
    const row = this.rows().find(({ isbn13 }) => isbn13 === scan?.isbn13);
    return scan && row && this.isMany() ? describeScan(row, scan.isNew) : null;
  });

  constructor() {
    this.list.placeIfNew();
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
      this.lastScan.set({ isbn13, isNew: await this.list.scan(isbn13) });
    });
  }

  protected showAddBook(): void {
    this.viewfinder().stop();
    void this.navigation.navigateBack('/add', { replaceUrl: true });
  }
}
