@let result = state();
@if (result.editions.length > 0) {
  <h2>{{ 'lookup.choose' | translate }}</h2>
  @for (edition of result.editions; track $index) {
    <app-edition-card [edition]="edition" [exceptId]="exceptId()" (picked)="picked.emit(edition)" />
  }
}
@if (result.pending > 0) {
  <p class="busy" role="status">
    <ion-spinner aria-hidden="true" />{{ 'lookup.searching' | translate }}
  </p>
} @else if (result.editions.length > 0) {
  @for (failure of result.failures; track $index) {
    <p class="hint">{{ failure | message }}</p>
  }
} @else if (result.isOffline) {
  <p class="callout error" role="alert">{{ 'lookup.offline' | translate }}</p>
} @else if (result.failures.length > 0) {
  <p class="callout error" role="alert">
    {{ 'lookup.failed' | translate }}
    @for (failure of result.failures; track $index) {
      {{ failure | message }}
    }
  </p>
} @else {
  <p class="callout" role="status">{{ noMatch() | translate }}</p>
}
@if (result.pending === 0 && !result.isOffline && result.remark; as remark) {
  <p class="hint">{{ remark | message }}</p>
}
