import { Component, ElementRef, inject, signal, viewChild } from '@angular/core';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { CoverSize } from '#services/catalog/cover-size';
import { Preferences } from '#services/settings/preferences';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';
import { FillDetails } from '#shared/lookup/fill-details';
import { NotLoaded } from '#shared/shell/not-loaded';
import { LEAST_WIDTH_FOR_SMALL_COVERS } from '../bookcase/bookcase-layout';
import { SurpriseDialog } from './surprise-dialog';
import { ViewExport } from './view-export';

/** What can be done with the books in view. It is loaded by the first tap that needs it. */
@Component({
  selector: 'app-view-actions',
  imports: [FillDetails, NotLoaded, SurpriseDialog, ViewExport],
  template: `
    <app-view-export />
    @if (opened() === 'surprise') {
      <app-surprise-dialog [entries]="query.results()" (closed)="opened.set(null)" />
    } @else if (opened() === 'fill') {
      @defer (on immediate) {
        <app-fill-details [entries]="query.results()" (closed)="opened.set(null)" />
      } @error {
        <ng-container appNotLoaded />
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
  private readonly coverSize = inject(CoverSize);
  private readonly viewMode = inject(Preferences).viewMode;
  private readonly viewExport = viewChild.required(ViewExport);
  protected readonly query = inject(CatalogQuery);

  protected readonly opened = signal<'surprise' | 'fill' | null>(null);

  offer(): Promise<void> {
    const count = this.query.results().length;
    const items: MenuItem[] = [
      ['lists.exportView', () => this.viewExport().ask()],
      ['fill.title', () => this.opened.set('fill')],
    ];
    if (count > 1) items.unshift(['library.surprise', () => this.opened.set('surprise')]);
    if (this.viewMode() === 'grid' && this.element.clientWidth >= LEAST_WIDTH_FOR_SMALL_COVERS) {
      const key = this.coverSize.isSmall() ? 'library.largerCovers' : 'library.smallerCovers';
      items.push([key, () => this.coverSize.toggle()]);
    }
    return this.menu.open({ key: 'library.count', params: { count } }, items);
  }
}
