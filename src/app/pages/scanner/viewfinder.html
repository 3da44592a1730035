<div class="camera" [hidden]="fault()">
  <div class="picture">
    <video
      #video
      autoplay
      [poster]="poster"
      playsinline
      disablepictureinpicture
      aria-hidden="true"
      [muted]="true"
    ></video>
    <div #frame class="frame"></div>
    @if (scanner.hasOtherLens()) {
      <button
        class="lens"
        [appIcon]="lensIcon"
        [label]="'camera.switchLens' | translate"
        (click)="scanner.switchLens()"
      ></button>
    }
    @if (scanner.hasTorch()) {
      <button
        class="torch"
        [appIcon]="torchIcon"
        [label]="'camera.torch' | translate"
        [attr.aria-pressed]="scanner.isTorchOn()"
        (click)="scanner.toggleTorch()"
      ></button>
    }
  </div>
  <p class="caption" role="status">
    <span>{{ caption() | message }}</span>
  </p>
</div>

@if (fault(); as key) {
  <div class="stack fault">
    <svg viewBox="0 0 96 56" aria-hidden="true">
      <path d="M1 15V1h14M81 1h14v14M95 41v14H81M15 55H1V41" stroke="var(--accent)" />
      <path d="M20 14v28M25 14v28M38 14v28M52 14v28M57 14v28M76 14v28" stroke="var(--outline)" />
      <path d="M31 14v28M45 14v28M64 14v28M71 14v28" stroke="var(--outline)" stroke-width="4" />
    </svg>
    <p role="alert">{{ key | translate }}</p>
    <div class="actions wide">
      @if (scanner.state() === 'denied') {
        <ion-button (click)="openSettings()">{{ 'settings.title' | translate }}</ion-button>
      } @else {
        <ion-button (click)="scanner.retry()">{{ 'actions.retry' | translate }}</ion-button>
      }
      <ion-button fill="outline" (click)="typeIsbn.emit()">{{
        'scan.typeIsbn' | translate
      }}</ion-button>
    </div>
    @if (scanner.state() === 'denied' && hasNoSettings()) {
      <app-outcome [message]="{ key: 'camera.noSettings' }" />
    }
  </div>
}
