<ion-header class="ion-no-border">
  <app-title-bar [heading]="'collections.title' | translate" />
</ion-header>

<ion-content>
  <div class="sheet stack">
    <app-name-form label="collections.new" action="collections.create" [save]="create" />

    @if (list().length === 0) {
      <app-empty-state
        [heading]="'collections.empty' | translate"
        [hint]="'collections.emptyHint' | translate"
      />
    } @else {
      <ion-reorder-group
        #rows="nearRows"
        role="list"
        [appNearRows]="list()"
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
              <ion-reorder>
                <button
                  [appIcon]="icons.move"
                  [id]="'move-' + collection.id"
                  [label]="'collections.move' | translate: { name }"
                  (keydown.arrowup)="$event.preventDefault(); move(collection, $index - 1)"
                  (keydown.arrowdown)="$event.preventDefault(); move(collection, $index + 1)"
                ></button>
              </ion-reorder>
              <button type="button" class="open" (click)="open(collection)">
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
                [appIcon]="icons.menu"
                [id]="'menu-' + collection.id"
                [label]="'collections.menu' | translate: { name }"
                (click)="openMenu(collection, $index)"
              ></button>
            }
          </div>
        }
      </ion-reorder-group>
    }
    <p class="unseen" role="status">
      @if (announcement(); as message) {
        {{ message | message }}
      }
    </p>
  </div>
</ion-content>
