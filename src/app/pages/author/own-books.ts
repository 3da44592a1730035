import { Component, computed, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { bySeries, firstBooks } from '#models/authors/own/by-series';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { VolumeCard } from '#shared/series/volume-card';
import { WorkCard } from '#shared/works/work-card';

/** So that a shelf of Simenon neither buries the other works nor loads every thumbnail. */
const FIRST_BOOKS = 12;
const FURTHER_BOOKS = 60;

/** The reader's books by one author, series by series. */
@Component({
  selector: 'app-own-books',
  imports: [IonButton, RouterLink, TranslatePipe, VolumeCard, WorkCard],
  template: `
    @for (group of shown(); track $index) {
      @if (group.series; as series) {
        <h3>
          <a [routerLink]="series.path">{{ series.name }}</a>
        </h3>
      } @else if (!$first) {
        <h3>{{ 'series.otherBooks' | translate }}</h3>
      }
      <div class="on-boards">
        @for (one of group.books; track one.book.id) {
          @if (one.place; as place) {
            <app-volume-card [label]="place.number ?? ''" [book]="one.book" />
          } @else {
            <app-work-card [book]="one.book" />
          }
        }
      </div>
    }
    @if (books().length > limit()) {
      <ion-button fill="outline" (click)="showMore()">{{
        'author.moreOwnBooks' | translate
      }}</ion-button>
    }
  `,
  styleUrl: './own-books.scss',
  host: { class: 'stack' },
})
export class OwnBooks {
  readonly books = input.required<CatalogEntry[]>();

  private readonly groups = computed(() => bySeries(this.books()));
  protected readonly limit = signal(FIRST_BOOKS);
  protected readonly shown = computed(() => firstBooks(this.groups(), this.limit()));

  protected showMore(): void {
    this.limit.update((limit) => limit + FURTHER_BOOKS);
  }
}
