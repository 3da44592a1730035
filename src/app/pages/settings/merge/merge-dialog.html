@let entries = preview().entries;
<dialog
  #modal
  [appModal]="'merge.title' | translate"
  (close)="closed.emit(modal.dialog.returnValue ? choices() : null)"
>
  <h2 tabindex="-1" autofocus>{{ 'merge.title' | translate }}</h2>
  @if (earlier()) {
    <p class="callout" role="alert">{{ 'merge.renewed' | translate }}</p>
  }
  @if (preview().changesNothing) {
    <p>{{ 'merge.nothingNew' | translate }}</p>
  } @else {
    <dl>
      @for (figure of figures; track $index) {
        <div>
          <dt>{{ figure[1] | translate }}</dt>
          <dd>{{ number(entries[figure[0]].length) }}</dd>
        </div>
      }
    </dl>
    <p class="hint">{{ 'merge.previewHint' | translate }}</p>
  }

  <div class="folds">
    <app-entry-list heading="merge.addedList" [entries]="entries.added" />
    <app-entry-list heading="merge.changedList" [entries]="entries.changed" />
    <app-entry-list
      heading="merge.deletedList"
      hint="merge.deletedHint"
      [entries]="entries.deleted"
    />
    <app-entry-list heading="merge.staysList" hint="merge.staysHint" [entries]="entries.stays" />
    <app-entry-list
      heading="merge.returnsList"
      hint="merge.returnsHint"
      [entries]="entries.returns"
    />
  </div>
  @if (preview().otherRecords; as count) {
    <p class="hint">{{ 'merge.otherRecords' | translate: { count } }}</p>
  }
  @if (preview().coversLeftOut; as count) {
    <p class="error">{{ 'merge.coversLeftOut' | translate: { count } }}</p>
  }

  @if (conflictCount(); as count) {
    <div>
      <h3>{{ 'merge.conflicts' | translate: { count } }}</h3>
      <p class="hint">{{ 'merge.conflictsHint' | translate }}</p>
    </div>
    @for (entry of conflicts(); track entry.kind + entry.id) {
      <section>
        <h4 [appEntryName]="entry"></h4>
        <app-book-comparison
          [headings]="headings()"
          [rows]="entry.fields"
          (chosen)="choose(entry, $event)"
        />
      </section>
    }
    @if (preview().conflicts.length > shownConflicts()) {
      <ion-button fill="outline" (click)="showMore()">{{
        'actions.showMore' | translate
      }}</ion-button>
    }
  }

  <footer class="actions">
    <ion-button fill="clear" (click)="modal.dialog.close()">{{
      'actions.cancel' | translate
    }}</ion-button>
    <ion-button (click)="modal.dialog.close('apply')">{{ 'merge.apply' | translate }}</ion-button>
  </footer>
</dialog>
