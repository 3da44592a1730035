import { Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { toAuthorQuery } from '#services/authors/author-inquiry';
import { OpenedBook } from '#shared/book/opened-book';
import { TitleBar } from '#shared/shell/title-bar';
import { AuthorProfile } from './author-profile';

@Component({
  selector: 'app-author-page',
  imports: [AuthorProfile, IonContent, IonHeader, TitleBar],
  template: `
    <ion-header class="ion-no-border">
      <app-title-bar exit="back" (leave)="opened.leave()" />
    </ion-header>
    <ion-content>
      @if (query(); as query) {
        <app-author-profile class="sheet stack" [query]="query" [isInFront]="opened.isInFront()" />
      }
    </ion-content>
  `,
})
export class AuthorPage {
  private readonly number = Number(inject(ActivatedRoute).snapshot.paramMap.get('number'));
  protected readonly opened = new OpenedBook();

  protected readonly query = computed(() => {
    const book = this.opened.record()?.book;
    const name = book?.authors[this.number];
    return book && name ? toAuthorQuery(name, book) : null;
  });

  constructor() {
    this.opened.leaveWhen(() => this.query() === null);
  }
}
