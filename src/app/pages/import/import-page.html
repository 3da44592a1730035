<ion-header class="ion-no-border">
  <app-title-bar exit="back" [heading]="'lists.import' | translate" (leave)="trail.back()" />
</ion-header>

<ion-content>
  <div class="sheet stack">
    @if (task.failure(); as failure) {
      <app-outcome [message]="failure" [isFailure]="true">
        <p class="hint">{{ 'backup.unchanged' | translate }}</p>
      </app-outcome>
    }

    @if (added(); as added) {
      <div class="stack">
        <app-outcome
          [message]="{ key: 'lists.added', params: { count: added.books.bookIds.length } }"
        />
        <div class="actions wide">
          <ion-button
            routerLink="/library"
            routerDirection="root"
            (click)="catalogQuery.showOnly({})"
          >
            {{ 'lists.toLibrary' | translate }}
          </ion-button>
          @if (canUndo()) {
            <ion-button fill="outline" (click)="undo()">{{ 'lists.undo' | translate }}</ion-button>
          }
        </div>
      </div>
      <app-fetch-covers class="stack ruled" />
      @if (added.remarks.length > 0) {
        <section class="stack ruled">
          <h2>{{ 'lists.remarks' | translate: { count: added.remarks.length } }}</h2>
          <app-remark-list [remarks]="added.remarks" />
        </section>
      }
    } @else if (draft.fileName(); as name) {
      <div class="file">
        <p class="hint">{{ name }}</p>
        <app-file-button (chosen)="open($event)">{{ 'lists.choose' | translate }}</app-file-button>
      </div>
      @if (draft.list()?.preview; as preview) {
        @if (draft.obstacle(); as obstacle) {
          <app-outcome [message]="obstacle" [isFailure]="true" />
        } @else {
          <app-list-summary class="stack" [preview]="preview" />
        }
        @if (addable() > 0) {
          <app-list-questions [preview]="preview" [isUrgent]="hasTried()" />
        }
        <app-file-settings class="stack ruled" [preview]="preview" />
      } @else if (draft.failure(); as failure) {
        <app-outcome [message]="failure" [isFailure]="true">
          @if (failure.key === 'lists.isBackup') {
            <ion-button fill="outline" routerLink="/settings">{{
              'settings.title' | translate
            }}</ion-button>
          }
        </app-outcome>
      } @else {
        <p class="busy" role="status">
          <ion-spinner aria-hidden="true" />{{ 'lists.reading' | translate }}
        </p>
      }
    } @else {
      @if (undone(); as message) {
        <app-outcome [message]="message" />
      }
      <app-empty-state [heading]="'lists.intro' | translate" [hint]="'lists.introHint' | translate">
        <app-file-button class="solid" (chosen)="open($event)">{{
          'lists.choose' | translate
        }}</app-file-button>
      </app-empty-state>
      <div class="sources ruled">
        <p class="apps">{{ appNames }}</p>
        <p class="hint">{{ 'lists.otherTables' | translate }}</p>
      </div>
    }
  </div>
</ion-content>

@if (addable(); as count) {
  <div class="foot">
    <ion-button [disabled]="draft.isReading()" (click)="add()">{{
      'lists.add' | translate: { count }
    }}</ion-button>
  </div>
}
@if (task.progress(); as progress) {
  <app-progress-dialog [progress]="progress" />
}
