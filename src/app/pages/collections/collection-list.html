<ion-reorder-group
  #rows="nearRows"
  role="list"
  [appNearRows]="list()"
  [startAt]="startAt()"
  [disabled]="false"
  (ionReorderEnd)="drop($event.detail)"
>
  @for (collection of list(); track collection.id) {
    <div class="row" role="listitem">
      @if (renamingId() === collection.id) {
        <app-name-form
          label="collections.name"
          action="actions.save"
          [currentName]="collection.name"
          [save]="rename"
          (cancelled)="endRenaming()"
        />
      } @else if (rows.has($index)) {
        @let name = collection.name;
        @let content = contents()?.get(collection.id);
        @let ids = selection.ids();
        @if (ids) {
          <input
            #box
            type="checkbox"
            [attr.aria-label]="name"
            [checked]="ids.has(collection.id)"
            (change)="selection.set([collection], box.checked)"
          />
        } @else if (isWhole()) {
          <ion-reorder>
            <button
              [appIcon]="icons.move"
              [id]="'move-' + collection.id"
              [label]="'collections.move' | translate: { name }"
              (keydown.arrowup)="$event.preventDefault(); step(collection, $index - 1)"
              (keydown.arrowdown)="$event.preventDefault(); step(collection, $index + 1)"
            ></button>
          </ion-reorder>
        }
        <button
          type="button"
          class="open"
          [inert]="ids !== null"
          (click)="opened.emit({ id: collection.id, row: rows.placeOf($index) })"
        >
          <app-book-cover
            [bookTitle]="content?.first?.title ?? name"
            [image]="content?.first?.coverId ?? null"
          />
          <span class="name">{{ name }}</span>
          <span class="hint">
            @if (contents()) {
              {{ 'library.count' | translate: { count: content?.count ?? 0 } }}
            }
          </span>
        </button>
        <button
          aria-haspopup="dialog"
          [class.away]="ids"
          [appIcon]="icons.menu"
          [id]="'menu-' + collection.id"
          [label]="'collections.menu' | translate: { name }"
          (click)="openMenu(collection, $index)"
        ></button>
      }
    </div>
  }
</ion-reorder-group>
<p class="unseen" role="status">
  @if (announcement(); as message) {
    {{ message | message }}
  }
</p>
