@if (book(); as book) {
  <dialog [appModal]="'progress.update' | translate" (close)="closed.emit()">
    <h2>{{ book.title }}</h2>
    @switch (step()) {
      @case ('number') {
        <form class="stack" (submit)="$event.preventDefault(); saveNumber(book)">
          <app-field
            [label]="(unit() === 'page' ? 'progress.page' : 'progress.percent') | translate"
            [error]="task.failure()"
          >
            <div class="number">
              <input
                #control
                #start
                class="control"
                type="text"
                autocomplete="off"
                enterkeyhint="done"
                [attr.inputmode]="unit() === 'page' ? 'numeric' : 'decimal'"
                [value]="typed()"
                (input)="typed.set(control.value); task.clear()"
              />
              @if (unit() === 'percent') {
                <span>%</span>
              } @else if (book.pageCount) {
                <span>{{ 'progress.ofPages' | translate: { count: book.pageCount } }}</span>
              }
            </div>
          </app-field>
          <div class="actions wide">
            <ion-button fill="outline" (click)="switchUnit()">{{
              (unit() === 'page' ? 'progress.usePercent' : 'progress.usePages') | translate
            }}</ion-button>
            <ion-button (click)="saveNumber(book)">{{ 'actions.save' | translate }}</ion-button>
          </div>
        </form>
      }
      @case ('pageCount') {
        <form class="stack" (submit)="$event.preventDefault(); savePageCount(control.value)">
          <p role="alert">
            {{ 'progress.beyond' | translate: { page: pageBeyond(), pages: book.pageCount } }}
          </p>
          <app-field [label]="'book.pages' | translate" [error]="task.failure()">
            <div class="number">
              <input
                #control
                #start
                class="control"
                type="text"
                inputmode="numeric"
                autocomplete="off"
                enterkeyhint="done"
                [value]="book.pageCount"
                (input)="task.clear()"
              />
            </div>
          </app-field>
          <div class="actions wide following">
            <ion-button fill="outline" (click)="task.clear(); step.set('number')">{{
              'progress.changePage' | translate
            }}</ion-button>
            <ion-button (click)="savePageCount(control.value)">{{
              'progress.savePageCount' | translate
            }}</ion-button>
          </div>
        </form>
      }
      @case ('finish') {
        <p #start tabindex="-1">{{ 'progress.atEnd' | translate }}</p>
        <app-rating-input [rating]="rating()" (rated)="rating.set($event)" />
        @if (task.failure(); as failure) {
          <app-outcome [message]="failure" [isFailure]="true" />
        }
        <div class="actions wide following">
          <ion-button fill="outline" (click)="close()">{{
            'progress.notYet' | translate
          }}</ion-button>
          <ion-button (click)="finish(book)">{{ 'progress.finish' | translate }}</ion-button>
        </div>
      }
    }
  </dialog>
}
