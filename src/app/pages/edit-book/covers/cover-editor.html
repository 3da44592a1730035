@let covers = draft().covers();
@if (covers.length > 0 || isBusy()) {
  <div class="covers">
    @for (cover of covers; track cover.id) {
      @let isMain = cover.id === draft().mainId();
      <div
        class="cover"
        role="group"
        [attr.aria-label]="'covers.numbered' | translate: { number: $index + 1 }"
      >
        <app-book-cover [image]="cover.image" />
        <button
          type="button"
          class="chip"
          [attr.aria-pressed]="isMain"
          (click)="draft().chosenId.set(cover.id)"
        >
          {{ (isMain ? 'covers.main' : 'covers.setMain') | translate }}
        </button>
        <button
          [appIcon]="icons.remove"
          class="remove"
          [label]="'covers.remove' | translate: { number: $index + 1 }"
          (click)="draft().remove(cover.id)"
        ></button>
      </div>
    }
    @if (isBusy()) {
      <p class="awaited hint" role="status">
        <ion-spinner aria-hidden="true" />{{ 'covers.loading' | translate }}
      </p>
    }
  </div>
}
@if (draft().error(); as error) {
  <app-outcome [message]="error" [isFailure]="true" />
}
<div class="actions wide">
  <ion-button fill="outline" (click)="addPhoto('gallery')">
    <app-icon slot="start" [icon]="icons.add" />
    {{ 'covers.add' | translate }}
  </ion-button>
  <ion-button fill="outline" (click)="takePhoto()">
    <app-icon slot="start" [icon]="icons.take" />
    {{ 'covers.take' | translate }}<app-lock-badge />
  </ion-button>
  @if (isbn13(); as isbn13) {
    <ion-button fill="outline" [disabled]="isBusy()" (click)="fetchCover(isbn13)">
      <app-icon slot="start" [icon]="icons.fetch" />
      {{ 'covers.fetch' | translate }}
    </ion-button>
  }
</div>
