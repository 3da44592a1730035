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
        <app-outcome [message]="{ key: 'lists.added', params: { count: added.books.count } }" />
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
          <app-file-button (chosen)="open($event)">{{
            'lists.choose' | translate
          }}</app-file-button>
        </div>
      </div>
      <!-- Its search must not hold up the outcome. -->
      @defer (on idle) {
        <app-duplicates-offer />
      }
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
        @if (preview.isbns && !preview.obstacle) {
          @if (preview.remarks.length; as count) {
            <details>
              <summary>{{ 'lists.remarks' | translate: { count } }}</summary>
              <app-remark-list [remarks]="preview.remarks" />
            </details>
          }
        } @else if (!isbnImport.isOpen()) {
          <app-file-preview [preview]="preview" [isUrgent]="hasTried()" />
        }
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
    } @else if (isbnImport.isOpen()) {
      <div class="file">
        <app-file-button (chosen)="open($event)">{{ 'lists.choose' | translate }}</app-file-button>
      </div>
    } @else {
      @if (undone(); as message) {
        <app-outcome [message]="message">
          @if (canUndo()) {
            <ion-button fill="outline" (click)="undo()">{{
              'lists.undoEarlier' | translate
            }}</ion-button>
          }
        </app-outcome>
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
    <app-isbn-import #isbnImport [isbns]="draft.isbns()" [isHidden]="showsOtherList()" />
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
