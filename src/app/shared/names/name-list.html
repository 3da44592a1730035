<ul>
  @for (row of rows(); track row.index) {
    @let item = row.item;
    <li
      [class.rest]="item === rest()"
      [attr.data-row]="row.index"
      [attr.aria-posinset]="row.index + 1"
      [attr.aria-setsize]="row.total"
      [style.margin-top.px]="row.skipped * rowHeight"
    >
      @if (renamingKey() === item.key) {
        <app-name-form
          label="collections.name"
          action="actions.save"
          [suggest]="suggest()"
          [currentName]="item.name"
          [save]="save"
          (cancelled)="endRenaming(row.index)"
        />
      } @else {
        <button
          type="button"
          class="open"
          (click)="opened.emit({ item, row: window.placeOf(row.index) })"
        >
          <span class="names">
            <span class="name">{{ item.name }}</span>&ngsp;
            @if (item.note) {
              <span class="hint">{{ item.note }}</span>&ngsp;
            }
          </span>
          <span class="hint">
            @if (detail(); as template) {
              <ng-container *ngTemplateOutlet="template; context: { $implicit: item }" />
            } @else {
              {{ 'library.count' | translate: { count: item.count } }}
            }
          </span>
        </button>
        @if (rename() && item !== rest()) {
          <button
            class="rename"
            [appIcon]="renameIcon"
            [label]="'shelves.rename' | translate: { name: item.name }"
            (click)="renamingKey.set(item.key)"
          ></button>
        }
      }
    </li>
  }
</ul>
<p class="hint" role="status">
  @if (searched() && found().length === 0) {
    {{ 'library.noMatch' | translate }}
  }
</p>
