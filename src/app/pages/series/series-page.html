<ion-header class="ion-no-border">
  <app-title-bar exit="back" (leave)="opened.leave()">
    @if (series(); as series) {
      <button
        #renameButton
        [appIcon]="renameIcon"
        [label]="'shelves.rename' | translate: { name: series.name }"
        (click)="isRenaming.set(true)"
      ></button>
    }
  </app-title-bar>
</ion-header>

<ion-content>
  <div class="sheet stack">
    <header>
      <h1 tabindex="-1">{{ series()?.name ?? place()?.name }}</h1>
      @if (series(); as series) {
        <p class="author">{{ series.note }}</p>
        <app-series-standing class="hint" [series]="series" />
      }
    </header>
    @if (series(); as series) {
      @if (isRenaming()) {
        <app-name-form
          label="collections.name"
          action="actions.save"
          suggest="series"
          [currentName]="series.name"
          [save]="rename"
          (cancelled)="endRenaming()"
        />
      }
      @if (next().length > 0) {
        <dl>
          @for (one of next(); track one.text) {
            <div>
              <dt class="hint">{{ one.text | translate }}</dt>
              <dd>
                @if (one.book; as book) {
                  <a [routerLink]="['/books', book.id]"
                    >{{ one.label && one.label + ' · ' }}{{ book.title }}</a
                  >
                } @else {
                  {{ 'series.volume' | translate: { number: one.label } }}
                }
              </dd>
            </div>
          }
        </dl>
      }
      <app-series-shelf [series]="series" />
      @if (series.standing.known > 0) {
        <p class="hint">{{ 'series.mayGoOn' | translate }}</p>
      }
      @for (other of namesakes(); track other.key) {
        <a class="namesake" [routerLink]="other.path">{{
          'series.namesake' | translate: { author: other.note }
        }}</a>
      }
    } @else {
      <p class="busy" role="status">{{ 'library.loading' | translate }}</p>
    }
  </div>
</ion-content>
