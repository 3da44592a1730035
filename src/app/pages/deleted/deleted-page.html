<ion-header class="ion-no-border">
  <app-title-bar
    exit="back"
    [heading]="'deleted.title' | translate"
    (leave)="trail.back('/settings')"
  />
</ion-header>

<ion-content>
  <div class="sheet stack">
    @if (state() === 'loading') {
      <p class="busy" role="status">{{ 'library.loading' | translate }}</p>
    } @else if (state() === 'empty') {
      <app-empty-state
        [heading]="'deleted.none' | translate"
        [hint]="'deleted.noneHint' | translate: { days }"
      />
    } @else {
      <p class="intro">{{ 'deleted.intro' | translate: { days } }}</p>
    }

    @let list = books();
    @if (list && list.total > 0) {
      <section>
        <header>
          <h2>{{ 'library.count' | translate: { count: list.total } }}</h2>
          @if (list.total > 1) {
            <ion-button fill="clear" (click)="actions.putBackAll(list.total)">
              {{ 'deleted.putBackAll' | translate }}
            </ion-button>
          }
        </header>
        @for (kept of list.shown; track kept.id) {
          @let book = kept.record;
          @let authors = book.authors.join(', ');
          <app-waiting-card
            [heading]="book.title"
            [line]="authors"
            [keptAt]="kept.keptAt"
            (back)="actions.putBack('books', kept.id, book.title)"
            (letGo)="actions.deleteForGood('books', kept.id, book.title)"
          >
            <app-book-cover
              [bookTitle]="book.title"
              [authors]="authors"
              [image]="book.mainCoverId"
            />
          </app-waiting-card>
        }
        @if (list.total > list.shown.length) {
          <ion-button class="more" fill="clear" expand="block" (click)="showMore()">
            {{ 'actions.showMore' | translate }}
          </ion-button>
        }
      </section>
    }

    @if (changeCount() > 0) {
      <section class="changes">
        <h2>{{ 'deleted.changes' | translate }}</h2>
        @for (library of replaced()?.libraries; track library.id) {
          @let cost = libraryCost(library, replaced()?.changes ?? 0);
          <app-waiting-card
            class="slip"
            [heading]="'deleted.library' | translate"
            [line]="when(library.keptAt)"
            [cost]="cost"
            [keptAt]="library.keptAt"
            (back)="actions.putBackLibrary(library.id, cost)"
            (letGo)="actions.deleteLibrary(library.id)"
          />
        }
        @for (step of steps(); track step.revision) {
          <app-waiting-card
            class="slip"
            backLabel="deleted.takeBack"
            letGoLabel="deleted.makeFinal"
            [heading]="titles[step.kind] | translate"
            [line]="when(step.keptAt)"
            [cost]="stepCost(step)"
            [keptAt]="step.keptAt"
            (back)="actions.takeBack(step)"
            (letGo)="actions.makeFinal(step)"
          />
        }
      </section>
    }

    @if (collections()?.length; as count) {
      <section>
        <h2>{{ 'collections.count' | translate: { count } }}</h2>
        @for (kept of collections(); track kept.id) {
          @let name = kept.record.name;
          <app-waiting-card
            [heading]="name"
            [cost]="kept.cost"
            [keptAt]="kept.keptAt"
            (back)="actions.putBack('collections', kept.id, name)"
            (letGo)="actions.deleteForGood('collections', kept.id, name)"
          />
        }
      </section>
    }

    @if (state() === 'filled') {
      <ion-button class="empty" fill="outline" color="danger" (click)="actions.empty()">
        {{ 'deleted.empty' | translate }}
      </ion-button>
    }
  </div>
</ion-content>

@if (actions.task.progress(); as progress) {
  <app-progress-dialog [progress]="progress" />
}
