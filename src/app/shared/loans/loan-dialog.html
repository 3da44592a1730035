@let chosen = words[terms().direction];
<dialog [appModal]="chosen.action | translate" (close)="closed.emit()">
  <h2>{{ heading() }}</h2>
  <form id="loan-form" class="stack" novalidate (submit)="$event.preventDefault(); save()">
    <div class="chips directions" role="radiogroup" [attr.aria-label]="'loans.kind' | translate">
      @for (direction of directions; track direction) {
        <label class="chip">
          <input
            class="overlay-input"
            type="radio"
            name="direction"
            [checked]="direction === terms().direction"
            (change)="type({ direction })"
          />
          {{ words[direction].choice | translate }}
        </label>
      }
    </div>
    <app-field [label]="chosen.person | translate" [error]="errors().person ?? null">
      <input
        #control
        #personInput
        class="control"
        type="text"
        autocomplete="off"
        autocapitalize="words"
        enterkeyhint="done"
        [autofocus]="!loan()"
        [value]="terms().person"
        (input)="type({ person: personInput.value })"
      />
    </app-field>
    @if (suggestions().length > 0) {
      <div class="chips people" role="group" [attr.aria-label]="'loans.people' | translate">
        @for (person of suggestions(); track person) {
          <button type="button" class="chip" (click)="type({ person })">{{ person }}</button>
        }
      </div>
    }
    <div class="days">
      <app-field [label]="'loans.day' | translate" [error]="errors().since ?? null">
        <input
          #control
          #sinceInput
          class="control"
          type="date"
          [max]="today"
          [value]="start().since"
          (input)="type({ since: sinceInput.value })"
        />
      </app-field>
      <app-field [label]="'loans.dueDay' | translate" [error]="errors().due ?? null">
        <input
          #control
          #dueInput
          class="control"
          type="date"
          max="9999-12-31"
          [value]="start().due ?? ''"
          (input)="errors.set({})"
        />
      </app-field>
    </div>
    @if (terms().direction === 'borrowed') {
      <p class="hint">{{ 'loans.notOwned' | translate }}</p>
    }
  </form>
  <footer class="stack">
    @if (isBusy() && ids().length > 1) {
      <p class="busy" role="status">{{ 'bulk.working' | translate }}</p>
    } @else if (task.failure(); as message) {
      <app-outcome [message]="message" [isFailure]="true" />
    }
    <ion-button type="submit" form="loan-form">{{
      (loan() ? 'actions.save' : chosen.action) | translate
    }}</ion-button>
  </footer>
</dialog>
