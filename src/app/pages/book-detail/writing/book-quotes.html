<ng-template #form let-stored>
  @if (draft.value(); as typed) {
    <app-writing-form
      label="quotes.quote"
      [text]="typed.text"
      [error]="draft.task.failure()"
      (textChange)="draft.type({ text: $event })"
      (saved)="save(typed)"
      (cancelled)="draft.cancel()"
    >
      <app-field [label]="'progress.page' | translate" [error]="pageCheck.failure()">
        <input
          #control
          class="control page"
          type="text"
          inputmode="numeric"
          autocomplete="off"
          enterkeyhint="done"
          [value]="typed.page"
          (input)="draft.type({ page: control.value }); pageCheck.clear()"
        />
      </app-field>
      @if (stored) {
        <button
          class="delete"
          [appIcon]="icons.delete"
          [label]="'quotes.delete' | translate"
          (click)="remove(stored)"
        ></button>
      }
    </app-writing-form>
  }
</ng-template>

@if (all().length > 0 || draft.value()) {
  <section class="stack ruled">
    <h2>{{ 'quotes.title' | translate }}</h2>
    @if (isDraftApart()) {
      <ng-container *ngTemplateOutlet="form" />
    }
    @for (quote of quotes(); track quote.id) {
      @if (quote.id === draft.value()?.id) {
        <ng-container *ngTemplateOutlet="form; context: { $implicit: quote }" />
      } @else {
        <figure>
          <blockquote class="prose" [id]="quote.id">{{ quote.text }}</blockquote>
          <figcaption>
            <span class="hint">
              @if (quote.page !== undefined) {
                {{ 'quotes.onPage' | translate: { page: quote.page } }}
              }
            </span>
            <button
              [appIcon]="icons.copy"
              [label]="'quotes.copy' | translate"
              [attr.aria-describedby]="quote.id"
              (click)="copy(quote)"
            ></button>
            <button
              [appIcon]="icons.edit"
              [label]="'quotes.edit' | translate"
              [attr.aria-describedby]="quote.id"
              [disabled]="draft.isChanged()"
              (click)="edit(quote)"
            ></button>
          </figcaption>
        </figure>
      }
    }
    @if (all().length > quotes().length) {
      <button type="button" class="quiet" (click)="showsAll.set(true)">
        {{ 'quotes.showAll' | translate: { count: all().length } }}
      </button>
    }
  </section>
}
