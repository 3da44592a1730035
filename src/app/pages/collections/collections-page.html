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
      <ul>
        @for (collection of list(); track collection.id) {
          @let name = collection.name;
          @let content = contents()?.get(collection.id);
          <li>
            @if (renamingId() === collection.id) {
              <app-name-form
                label="collections.name"
                action="actions.save"
                [currentName]="name"
                [save]="rename"
                (cancelled)="endRenaming()"
              />
            } @else {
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
              <div class="tools">
                <button
                  [appIcon]="icons.up"
                  [attr.aria-disabled]="$first"
                  [label]="'collections.moveUp' | translate: { name }"
                  (click)="move(collection, $index - 1, $event)"
                ></button>
                <button
                  [appIcon]="icons.down"
                  [attr.aria-disabled]="$last"
                  [label]="'collections.moveDown' | translate: { name }"
                  (click)="move(collection, $index + 1, $event)"
                ></button>
                <button
                  [appIcon]="icons.rename"
                  [id]="'rename-' + collection.id"
                  [label]="'collections.rename' | translate: { name }"
                  (click)="renamingId.set(collection.id)"
                ></button>
                <button
                  [appIcon]="icons.delete"
                  [label]="'collections.delete' | translate: { name }"
                  (click)="delete(collection)"
                ></button>
              </div>
            }
          </li>
        }
      </ul>
    }
    <p class="unseen" role="status">
      @if (announcement(); as message) {
        {{ message | message }}
      }
    </p>
  </div>
</ion-content>
