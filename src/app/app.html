<ion-app>
  <div class="screens">
    <ion-split-pane
      contentId="screen"
      [when]="menuBesideWhen()"
      (ionSplitPaneVisible)="isMenuBeside.set($event.detail.visible)"
    >
      <ion-menu
        #menu
        contentId="screen"
        type="overlay"
        [swipeGesture]="false"
        (ionWillOpen)="isMenuOpen.set(true)"
        (ionDidClose)="isMenuOpen.set(false)"
        [attr.aria-label]="'app.menu' | translate"
      >
        @if (hasMenu()) {
          <div class="menu">
            <div class="brand">
              <img src="icon.svg" alt="" />
              <p>{{ 'app.name' | translate }}</p>
              <button
                class="fold"
                [appIcon]="isMenuBeside() ? icons.fold : icons.keep"
                [label]="(isMenuBeside() ? 'app.foldMenu' : 'app.keepMenu') | translate"
                (click)="toggleFold(menu)"
              ></button>
            </div>
            <app-menu-links (chosen)="menu.close()" />
            <!-- eslint-disable-next-line @angular-eslint/template/click-events-have-key-events, @angular-eslint/template/interactive-supports-focus -- The clicks are those of its buttons. -->
            <div class="places" (click)="menu.close()">
              @if (hasPlaces()) {
                @defer (on immediate) {
                  <app-menu-places />
                } @error {
                  <ng-container appNotLoaded />
                }
              }
            </div>
          </div>
        }
      </ion-menu>
      <ion-router-outlet id="screen" appPageFocus />
    </ion-split-pane>
  </div>
  @if (database.preparation(); as work) {
    <label class="preparing">
      {{ work.label | translate }}
      <progress [value]="work.fraction"></progress>
    </label>
  } @else if (failure(); as message) {
    <div class="banner" role="alert">
      <p>{{ 'errors.cannotRead' | translate }} {{ message | message }}</p>
      <button type="button" (click)="database.recheck()">{{ 'actions.retry' | translate }}</button>
    </div>
  } @else if (notice(); as message) {
    <div class="banner" role="alert">
      <p>{{ message | message }}</p>
      @if (message.undo; as undo) {
        <button type="button" (click)="undo()">{{ 'actions.undo' | translate }}</button>
      }
      <button type="button" (click)="notice.set(null)">{{ 'actions.ok' | translate }}</button>
    </div>
  }
</ion-app>
<app-double-tap-guard />
