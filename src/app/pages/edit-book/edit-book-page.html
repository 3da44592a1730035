<ion-header class="ion-no-border">
  <app-title-bar
    exit="cancel"
    [heading]="(id ? 'edit.title' : 'edit.newTitle') | translate"
    (leave)="cancel()"
  >
    <ion-button class="bar-action" (click)="save()">{{ 'actions.save' | translate }}</ion-button>
  </app-title-bar>
  @if (failure(); as message) {
    <p class="callout error" role="alert">
      {{ 'errors.notSaved' | translate }}. {{ message | message }}
    </p>
  }
</ion-header>

<ion-content>
  @let book = editor.value();
  <form class="sheet" [formGroup]="editor.form">
    <div class="stack">
      <app-text-field label="book.title" [field]="fields.title" />
      <app-text-field label="book.subtitle" [field]="fields.subtitle" />
      <app-author-field [authors]="fields.authors" [draft]="fields.authorDraft" />
      <app-text-field label="book.shelfLocation" [field]="fields.shelfLocation" />

      <section class="stack ruled">
        <h2>{{ 'edit.myCopy' | translate }}</h2>
        <app-ownership-toggles
          [owned]="book.owned"
          [wishlist]="book.wishlist"
          (changed)="editor.form.patchValue($event)"
        />
        <app-status-picker [status]="book.readingStatus" (picked)="editor.setStatus($event)" />
        @if (book.readingStatus !== 'unread' || book.startedAt || book.finishedAt) {
          <div class="pair dates">
            <app-day-field
              label="book.startedAt"
              clearLabel="edit.clearStartedAt"
              [field]="fields.startedAt"
            />
            <app-day-field
              label="book.finishedAt"
              clearLabel="edit.clearFinishedAt"
              [field]="fields.finishedAt"
            />
          </div>
        }
        <app-rating-input [rating]="book.rating" (rated)="fields.rating.setValue($event)" />
        <app-text-field label="book.notes" kind="paragraphs" [field]="fields.notes" />
      </section>
    </div>

    <div class="stack second">
      <section class="stack ruled">
        <h2>{{ 'covers.title' | translate }}</h2>
        <app-cover-editor [draft]="editor.covers" />
      </section>

      <section class="stack ruled">
        <h2>{{ 'collections.title' | translate }}</h2>
        <app-collection-picker [chosen]="fields.collectionIds" [draft]="fields.collectionDraft" />
      </section>

      <section class="stack ruled">
        <h2>{{ 'book.edition' | translate }}</h2>
        <app-text-field label="book.isbn" kind="code" [field]="fields.isbn13" />
        <app-text-field label="book.publisher" [field]="fields.publisher" />
        <div class="pair">
          <app-text-field label="book.year" kind="number" [field]="fields.publishedYear" />
          <app-text-field label="book.pages" kind="number" [field]="fields.pageCount" />
        </div>
        <app-field [label]="'book.language' | translate">
          <select
            #control
            class="control"
            (change)="fields.language.setValue(control.value || null)"
          >
            <option value="">{{ 'edit.noLanguage' | translate }}</option>
            @for (language of languages(); track language.code) {
              <option [value]="language.code" [selected]="language.code === book.language">
                {{ language.name }}
              </option>
            }
          </select>
        </app-field>
        <app-text-field label="book.description" kind="paragraphs" [field]="fields.description" />
      </section>
    </div>
  </form>
</ion-content>
