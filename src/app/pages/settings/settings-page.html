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
      <app-field [label]="'settings.theme' | translate">
        <select #control class="control" (change)="selectTheme($event)">
          @for (one of themes; track one.value) {
            <option [value]="one.value" [selected]="theme() === one.value">
              {{ one.label | translate }}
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
      <h2>{{ 'settings.tidying' | translate }}</h2>
      <div class="actions wide">
        <ion-button fill="outline" routerLink="/deleted">{{
          'deleted.title' | translate
        }}</ion-button>
        <ion-button fill="outline" routerLink="/duplicates">{{
          'duplicates.title' | translate
        }}</ion-button>
      </div>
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

    <section class="stack ruled">
      <p>{{ 'privacy.inShort' | translate }}</p>
      <div class="actions wide">
        <ion-button fill="outline" routerLink="/privacy">{{
          'privacy.title' | translate
        }}</ion-button>
        <ion-button fill="outline" routerLink="/licences">{{
          'licences.title' | translate
        }}</ion-button>
      </div>
    </section>
  </div>
</ion-content>
