<ion-header class="ion-no-border">
  <app-title-bar [heading]="'achievements.title' | translate" />
</ion-header>

<ion-content>
  <div class="sheet">
    <ul tabindex="0" [attr.aria-label]="'achievements.title' | translate">
      @for (badge of badges(); track badge.id) {
        <li>
          <app-stamp [badge]="badge.id" [class.earned]="badge.earnedAt" />
          <div class="entry">
            <h2 [id]="badge.id">{{ 'achievements.name.' + badge.id | translate }}</h2>
            <p class="hint">{{ 'achievements.goal.' + badge.id | translate: badge }}</p>
            <progress
              [attr.aria-labelledby]="badge.id"
              [value]="badge.progress"
              [max]="badge.target"
            ></progress>
            @if (badge.earnedAt; as time) {
              <p class="day">
                {{ 'achievements.earnedOn' | translate: { day: language.day(time) } }}
              </p>
            } @else {
              <p class="hint">{{ 'achievements.progress' | translate: badge }}</p>
            }
          </div>
        </li>
      }
    </ul>
  </div>
</ion-content>
