import { Component, computed, inject, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { bookLanguages } from '#models/settings/language';
import { Catalog } from '#services/catalog/catalog';
import { Language } from '#services/settings/language';
import { controlState } from '#shared/controls/control-state';
import { Field } from '#shared/controls/field';

@Component({
  selector: 'app-language-field',
  imports: [Field, TranslatePipe],
  template: `
    <app-field [label]="'book.language' | translate">
      <select #control class="control" (change)="field().setValue(control.value || null)">
        <option value="">{{ 'edit.noLanguage' | translate }}</option>
        @for (group of groups(); track group.label) {
          <optgroup [label]="group.label | translate">
            @for (language of group.languages; track language.code) {
              <option [value]="language.code" [selected]="language.code === state().value">
                {{ language.name }}
              </option>
            }
          </optgroup>
        }
      </select>
    </app-field>
  `,
})
export class LanguageField {
  private readonly language = inject(Language);
  private readonly entries = inject(Catalog).unsorted;
  private readonly all = computed(() => bookLanguages(this.language.locale()));

  readonly field = input.required<FormControl<string | null>>();

  protected readonly state = controlState(this.field);
  protected readonly groups = computed(() => {
    const own = new Set<string | null>([this.language.current()]);
    for (const { language } of this.entries() ?? []) own.add(language);
    return [
      { label: 'edit.ownLanguages', languages: this.all().filter(({ code }) => own.has(code)) },
      { label: 'edit.otherLanguages', languages: this.all().filter(({ code }) => !own.has(code)) },
    ];
  });
}
