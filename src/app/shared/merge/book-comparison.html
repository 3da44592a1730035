<div class="sides headings" aria-hidden="true">
  @for (heading of headings(); track $index) {
    <span>{{ heading }}</span>
  }
</div>
@for (row of rows(); track row.name) {
  <fieldset>
    <legend class="label">{{ texts.label(row.name) }}</legend>
    <div class="sides">
      @if (row.choice) {
        @for (side of sides; track side) {
          <label class="value option">
            <input
              type="radio"
              [name]="radioPrefix + row.name"
              [checked]="row.choice === side"
              (change)="chosen.emit({ name: row.name, choice: side })"
            />
            <ng-container *ngTemplateOutlet="value; context: { at: $index, isNamed: true }" />
          </label>
        }
        @if (row.mayKeepBoth) {
          <label class="value option whole">
            <input
              type="radio"
              [name]="radioPrefix + row.name"
              [checked]="row.choice === 'both'"
              (change)="chosen.emit({ name: row.name, choice: 'both' })"
            />
            {{ 'compare.both' | translate }}
          </label>
        }
      } @else if (isSame(row.values[0], row.values[1])) {
        <div class="value whole">
          <ng-container *ngTemplateOutlet="value; context: { at: 0 }" />
        </div>
      } @else {
        @for (side of sides; track side) {
          <div class="value">
            <ng-container *ngTemplateOutlet="value; context: { at: $index, isNamed: true }" />
          </div>
        }
      }
    </div>
  </fieldset>

  <ng-template #value let-at="at" let-isNamed="isNamed">
    <span class="lines">
      @if (isNamed) {
        <span class="unseen">{{ headings()[at] }}:</span>
      }
      @for (line of texts.lines(row.name, row.values[at]); track $index) {
        <span>{{ line }}</span>
      } @empty {
        <span class="blank">{{ 'compare.blank' | translate }}</span>
      }
    </span>
  </ng-template>
}
