<ion-header class="ion-no-border">
  <app-title-bar
    exit="cancel"
    [heading]="(id ? 'edit.title' : 'edit.newTitle') | translate"
    (leave)="cancel()"
  >
    <ion-button class="bar-action" (click)="save('show')">{{
      'actions.save' | translate
    }}</ion-button>
  </app-title-bar>
  @if (isSaving() && editor.covers.preparing().length > 0) {
    <p class="callout busy" role="status">
      <ion-spinner aria-hidden="true" />{{ 'edit.waitingForCover' | translate }}
    </p>
  }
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
      <app-cover-editor
        role="group"
        [attr.aria-label]="'covers.title' | translate"
        [draft]="editor.covers"
        [isbn]="book.isbn13"
      />
      <app-text-field label="book.title" [field]="fields.title" />
      <app-text-field label="book.subtitle" [field]="fields.subtitle" />
      <app-author-field />
      <app-text-field label="book.shelfLocation" suggest="shelves" [field]="fields.shelfLocation" />

      <section class="stack ruled">
        <h2>{{ 'edit.myCopy' | translate }}</h2>
        <app-ownership-toggles
          [owned]="book.owned"
          [wishlist]="book.wishlist"
          [save]="editor.setOwnership"
        />
        <app-reading-section />
        <app-rating-input [rating]="book.rating" (rated)="fields.rating.setValue($event)" />
        <app-text-field label="book.notes" kind="paragraphs" [field]="fields.notes" />
      </section>
    </div>

    <div class="stack second">
      <section class="stack ruled">
        <h2>{{ 'collections.title' | translate }}</h2>
        <app-collection-picker [chosen]="fields.collectionIds" [draft]="fields.collectionDraft" />
      </section>

      <section class="stack ruled">
        <h2>{{ 'book.edition' | translate }}</h2>
        <ion-button fill="outline" (click)="findByTitle()">{{
          'lookup.byTitle' | translate
        }}</ion-button>
        <app-text-field label="book.isbn" kind="isbn" [field]="fields.isbn13" />
        <app-own-copies [isbn13]="editor.newIsbn()" [offersBuying]="false" />
        <app-text-field label="book.publisher" suggest="publishers" [field]="fields.publisher" />
        <div class="pair">
          <app-text-field label="book.year" kind="number" [field]="fields.publishedYear" />
          <app-text-field label="book.pages" kind="number" [field]="fields.pageCount" />
        </div>
        <app-language-field [field]="fields.language" />
        <app-text-field label="book.description" kind="paragraphs" [field]="fields.description" />
      </section>
    </div>
  </form>
  @if (titleQuery(); as query) {
    <app-title-lookup
      [start]="query"
      [exceptId]="id"
      (picked)="editor.pick($event)"
      (closed)="titleQuery.set(null)"
    />
  }
</ion-content>

@if (!id) {
  <footer>
    <ion-button fill="outline" (click)="save('next')">{{
      'edit.saveAndNext' | translate
    }}</ion-button>
  </footer>
}
