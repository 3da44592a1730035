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
                  type="button"
                  [attr.aria-disabled]="$first"
                  [attr.aria-label]="'collections.moveUp' | translate: { name }"
                  (click)="move(collection, $index - 1, $event)"
                >
                  <ion-icon [icon]="icons.up" aria-hidden="true" />
                </button>
                <button
                  type="button"
                  [attr.aria-disabled]="$last"
                  [attr.aria-label]="'collections.moveDown' | translate: { name }"
                  (click)="move(collection, $index + 1, $event)"
                >
                  <ion-icon [icon]="icons.down" aria-hidden="true" />
                </button>
                <button
                  type="button"
                  [id]="'rename-' + collection.id"
                  [attr.aria-label]="'collections.rename' | translate: { name }"
                  (click)="renamingId.set(collection.id)"
                >
                  <ion-icon [icon]="icons.rename" aria-hidden="true" />
                </button>
                <button
                  type="button"
                  [attr.aria-label]="'collections.delete' | translate: { name }"
                  (click)="delete(collection)"
                >
                  <ion-icon [icon]="icons.delete" aria-hidden="true" />
                </button>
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
