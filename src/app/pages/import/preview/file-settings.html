@let list = preview();
@if (draft.damage(); as damage) {
  <app-outcome [message]="damage" [isFailure]="true" />
}
<app-field [label]="'lists.encoding' | translate">
  <select #control class="control" (change)="decodeAs(control.value)">
    @for (encoding of encodings; track encoding[0]) {
      <option
        [value]="encoding[0]"
        [selected]="encoding[0] === (draft.choices().encoding ?? list.encoding)"
      >
        {{ encoding[1] }}
      </option>
    }
  </select>
</app-field>

@if (notKept() && !list.obstacle) {
  <div>
    <h3 class="label">{{ 'lists.columnsNotKept' | translate }}</h3>
    <p class="names">{{ notKept() }}</p>
  </div>
}

<div>
  <details #mapping [open]="!list.hasKnownTitle" (toggle)="isMapping.set(mapping.open)">
    <summary>{{ 'lists.correctColumns' | translate }}</summary>
    @if (!list.hasKnownTitle) {
      <label class="chip">
        <input
          #box
          class="overlay-input"
          type="checkbox"
          [checked]="draft.choices().hasNoHeader"
          (change)="draft.choose({ hasNoHeader: box.checked })"
        />
        {{ 'lists.noHeader' | translate }}
      </label>
    }
    <div class="columns">
      @for (column of list.columns; track $index; let at = $index) {
        @if (column.example && isMapping()) {
          <app-field [label]="column.name | message">
            <select #control class="control" (change)="assign(at, control.value)">
              <option value="" [selected]="!roles()[at]">{{ 'lists.notKept' | translate }}</option>
              @for (option of options; track option.role) {
                <option [value]="option.role" [selected]="option.role === roles()[at]">
                  {{ option.label | translate }}
                </option>
              }
            </select>
            <p class="hint">{{ column.example }}</p>
          </app-field>
        }
      }
    </div>
  </details>
  @if (list.remarks.length; as count) {
    <details>
      <summary>{{ 'lists.remarks' | translate: { count } }}</summary>
      <app-remark-list [remarks]="list.remarks" />
    </details>
  }
</div>
