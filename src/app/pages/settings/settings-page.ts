import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { TranslatePipe } from '@ngx-translate/core';
import { languageName, UI_LANGUAGES } from '#models/settings/language';
import { type Settings, VIEW_MODES } from '#models/settings/settings';
import { describeFailure, Problem } from '#models/failures/problem';
import { CacheCleaner } from '#services/backup/cache-cleaner';
import { Appearance, type Theme } from '#services/settings/appearance';
import { Preferences } from '#services/settings/preferences';
import { Dialogs } from '#shared/dialogs/dialogs';
import { FetchCovers } from '#shared/lookup/fetch-covers';
import { Field } from '#shared/controls/field';
import { Outcome } from '#shared/tasks/outcome';
import { SortSelect } from '#shared/controls/sort-select';
import { Task } from '#shared/tasks/task';
import { TitleBar } from '#shared/shell/title-bar';
import { BackupSection } from './backup-section';
import { ListsSection } from './lists-section';

@Component({
  selector: 'app-settings-page',
  imports: [
    BackupSection,
    FetchCovers,
    Field,
    IonButton,
    IonContent,
    IonHeader,
    IonRouterLink,
    ListsSection,
    Outcome,
    RouterLink,
    SortSelect,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './settings-page.html',
  styles: `
    .sheet {
      --gap: 24px;
    }
  `,
})
export class SettingsPage {
  private readonly cache = inject(CacheCleaner);
  private readonly dialogs = inject(Dialogs);
  protected readonly preferences = inject(Preferences);

  /** Each in its own words, so that a reader can find theirs in a foreign interface. */
  protected readonly languages = UI_LANGUAGES.map((code) => ({
    code,
    name: languageName(code, code),
  }));
  protected readonly theme = inject(Appearance).theme;
  protected readonly themes: { value: Theme; label: string }[] = [
    { value: 'system', label: 'settings.systemTheme' },
    { value: 'light', label: 'settings.light' },
    { value: 'dark', label: 'settings.dark' },
  ];
  protected readonly viewModes = VIEW_MODES;
  protected readonly clearing = new Task();

  protected change(change: Partial<Settings>): void {
    void this.dialogs.attempt(this.preferences.change(change));
  }

  protected select(setting: 'language' | 'viewMode', { target }: Event): void {
    this.change({ [setting]: (target as HTMLSelectElement).value });
  }

  protected selectTheme({ target }: Event): void {
    this.theme.set((target as HTMLSelectElement).value as Theme);
  }

  protected clearCache(): Promise<void> {
    return this.clearing.attempt(async () => {
      await this.cache.clear().catch((error: unknown) => {
        throw new Problem('cache.notCleared', { reason: describeFailure(error) });
      });
      this.clearing.succeed({ key: 'cache.cleared' });
    });
  }
}
