@let filter = query.filter();
<button
  #all
  type="button"
  class="chip fixed"
  [attr.aria-pressed]="!query.isFiltered()"
  (click)="query.filterBy({})"
>
  {{ 'filter.all' | translate }}
</button>
@for (option of fixed; track option) {
  <button
    type="button"
    class="chip fixed"
    [class]="option.part"
    [attr.aria-pressed]="filter[option.part] === option.value"
    (click)="query.filterBy(toggled(filter, option.part, option.value))"
  >
    {{ 'filter.' + option.value | translate }}
  </button>
}
<div #row class="places">
  @for (part of parts(); track part) {
    <!-- The chip goes with its part, so it hands the focus on. -->
    <button
      type="button"
      class="chip place"
      aria-pressed="true"
      (click)="query.filterBy(toggled(filter, part, filter[part])); all.focus()"
    >
      {{ partName(filter, part, language) }}
    </button>
  }
  @for (collection of collections(); track collection.id) {
    @let key = wording(collection.id);
    <button
      type="button"
      class="chip place collection"
      [attr.aria-pressed]="setIds().includes(collection.id)"
      (click)="toggleCollection(collection.id)"
    >
      {{ key ? (key | translate: { name: collection.name }) : collection.name }}
    </button>
  }
</div>
