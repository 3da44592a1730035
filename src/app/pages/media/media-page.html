<ion-header class="ion-no-border">
  <app-title-bar exit="back" [heading]="title()" (leave)="opened.leave()" />
</ion-header>

<ion-content>
  @if (covers().length > 0) {
    <div class="viewer">
      <app-slides #slides [covers]="covers()" [firstId]="mainId()" [isStill]="isAsking()" />
      @let cover = slides.current();
      @let position = slides.index() + 1;
      <div class="controls">
        <div class="pager">
          <button
            [appIcon]="icons.previous"
            [label]="'media.previous' | translate"
            [attr.aria-disabled]="position === 1"
            (click)="slides.move(-1)"
          ></button>
          <p role="status">
            {{ 'media.position' | translate: { position, total: covers().length } }}
          </p>
          <button
            [appIcon]="icons.next"
            [label]="'media.next' | translate"
            [attr.aria-disabled]="position === covers().length"
            (click)="slides.move(1)"
          ></button>
        </div>
        @if (cover) {
          @let isMain = cover.id === mainId();
          <div class="actions">
            <button
              type="button"
              class="chip"
              [attr.aria-pressed]="isMain"
              (click)="setMain(cover.id)"
            >
              {{ (isMain ? 'covers.main' : 'covers.setMain') | translate }}
            </button>
            <ion-button fill="outline" color="danger" (click)="delete(cover.id)">{{
              'media.delete' | translate
            }}</ion-button>
          </div>
        }
      </div>
    </div>
  } @else if (!hadImages()) {
    <app-first-photo [bookId]="opened.id" />
  }
</ion-content>
