@let labels = kind().labels;
@for (row of rows(); track $index; let at = $index) {
  @let label = (at === 0 ? labels.first : labels.further) | translate: { number: at + 1 };
  <div #group class="row" (focusout)="leave($event, group)">
    <app-field class="name" [label]="label" [error]="errorOf(at, 'name')">
      <input
        #control
        #name
        class="control"
        type="text"
        autocomplete="off"
        autocapitalize="words"
        [appSuggest]="kind().suggest ?? null"
        [value]="row.name"
        (input)="change(at, { name: name.value, detail: row.detail })"
      />
    </app-field>
    <div class="detail" [class.chosen]="kind().options">
      <app-field
        [label]="labels.detail | translate"
        [context]="at > 0 ? label : null"
        [error]="errorOf(at, kind().detailKey)"
      >
        @if (kind().options; as options) {
          <select
            #control
            class="control"
            (change)="change(at, { name: row.name, detail: control.value })"
          >
            @for (option of options; track option.value) {
              <option [value]="option.value" [selected]="option.value === row.detail">
                {{ option.label | translate }}
              </option>
            }
          </select>
        } @else {
          <input
            #control
            class="control"
            type="text"
            autocomplete="off"
            spellcheck="false"
            [value]="row.detail"
            (input)="change(at, { name: row.name, detail: control.value })"
          />
        }
      </app-field>
      <button
        [appIcon]="removeIcon"
        [label]="labels.remove | translate: { number: at + 1 }"
        [disabled]="isBlank()"
        (click)="remove(at)"
      ></button>
    </div>
  </div>
}
@if (mayAdd()) {
  <ion-button fill="outline" (click)="add()">{{ labels.add | translate }}</ion-button>
}
