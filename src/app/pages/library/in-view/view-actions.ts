import { Component, ElementRef, inject, signal } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { Appearance } from '#services/settings/appearance';
import { Preferences } from '#services/settings/preferences';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';
import { HandOver } from '#shared/hand-over/hand-over';
import { FillDetails } from '#shared/lookup/fill-details';
import { LEAST_WIDTH_FOR_SMALL_COVERS } from '../bookcase/bookcase-layout';
import { SurpriseDialog } from './surprise-dialog';

/** What can be done with the books in view. It is loaded by the first tap that needs it. */
@Component({
  selector: 'app-view-actions',
  imports: [FillDetails, HandOver, SurpriseDialog],
  template: `
    @switch (opened()) {
      @case ('surprise') {
        <app-surprise-dialog [entries]="entries()" (closed)="opened.set(null)" />
      }
      @case ('handOver') {
        <app-hand-over [entries]="entries()" (closed)="opened.set(null)" />
      }
      @case ('fill') {
        <app-fill-details [entries]="entries()" (closed)="opened.set(null)" />
      }
    }
  `,
  styles: `
    /* As wide as the bookcase's rows. */
    :host {
      display: block;
      margin-inline: var(--gutter-left) var(--gutter-right);
    }
  `,
})
export class ViewActions {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly menu = inject(ActionMenu);
  private readonly coverSize = inject(Appearance).coverSize;
  private readonly viewMode = inject(Preferences).viewMode;

  protected readonly entries = signal<readonly CatalogEntry[]>([]);
  protected readonly opened = signal<'surprise' | 'handOver' | 'fill' | null>(null);

  offer(entries: readonly CatalogEntry[]): Promise<void> {
    this.entries.set(entries);
    const items: MenuItem[] = [
      ['lists.exportView', () => this.opened.set('handOver')],
      ['fill.title', () => this.opened.set('fill')],
    ];
    if (entries.length > 1) items.unshift(['library.surprise', () => this.opened.set('surprise')]);
    if (this.viewMode() === 'grid' && this.element.clientWidth >= LEAST_WIDTH_FOR_SMALL_COVERS) {
      const isSmall = this.coverSize() === 'small';
      const key = isSmall ? 'library.largerCovers' : 'library.smallerCovers';
      items.push([key, () => this.coverSize.set(isSmall ? 'large' : 'small')]);
    }
    return this.menu.open({ key: 'library.count', params: { count: entries.length } }, items);
  }
}
