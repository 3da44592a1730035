<ion-header class="ion-no-border">
  <app-title-bar [heading]="'settings.title' | translate" />
</ion-header>

<ion-content>
  @let settings = preferences.chosen();
  <div class="sheet stack">
    <div class="stack">
      <app-field [label]="'settings.language' | translate">
        <select #control class="control" (change)="select('language', $event)">
          <option value="system" [selected]="settings.language === 'system'">
            {{ 'settings.systemLanguage' | translate }}
          </option>
          @for (language of languages; track language.code) {
            <option
              [value]="language.code"
              [lang]="language.code"
              [selected]="settings.language === language.code"
            >
              {{ language.name }}
            </option>
          }
        </select>
      </app-field>
      <app-field [label]="'settings.defaultView' | translate">
        <select #control class="control" (change)="select('viewMode', $event)">
          @for (mode of viewModes; track mode) {
            <option [value]="mode" [selected]="settings.viewMode === mode">
              {{ 'view.' + mode | translate }}
            </option>
          }
        </select>
      </app-field>
      <app-field [label]="'settings.defaultSort' | translate">
        <select #control class="control" [appSort]="settings" (sorted)="change($event)"></select>
      </app-field>
    </div>

    <app-backup-section class="stack ruled" />
    <app-lists-section class="stack ruled" />
    <app-fetch-covers class="stack ruled" />

    <section class="stack ruled">
      <h2>{{ 'privacy.title' | translate }}</h2>
      <p>{{ 'privacy.lookup' | translate }}</p>
      <p>{{ 'privacy.authors' | translate }}</p>
      <p>{{ 'privacy.discover' | translate }}</p>
      <p>{{ 'privacy.covers' | translate }}</p>
      <p>{{ 'privacy.store' | translate }}</p>
      <p>{{ 'privacy.rest' | translate }}</p>
    </section>

    <section class="stack ruled">
      <h2>{{ 'cache.title' | translate }}</h2>
      <p>{{ 'cache.hint' | translate }}</p>
      <div class="actions">
        <ion-button fill="outline" (click)="clearCache()">{{
          'cache.clear' | translate
        }}</ion-button>
      </div>
      @if (clearing.outcome(); as outcome) {
        <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure" />
      }
    </section>
  </div>
</ion-content>
