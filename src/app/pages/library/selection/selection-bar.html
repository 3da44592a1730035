<div class="state">
  <button [appIcon]="closeIcon" [label]="'bulk.end' | translate" (click)="selection.end()"></button>
  <p role="status">
    {{ (isBusy() ? 'bulk.working' : 'bulk.selected') | translate: { count: count() } }}
  </p>
  <button type="button" class="chip" [disabled]="!query.isComplete()" (click)="toggleAll()">
    {{ (hasAllInView() ? 'bulk.selectNone' : 'bulk.selectAll') | translate }}
  </button>
</div>
<fieldset [disabled]="count() === 0 || isBusy()" [attr.aria-label]="'bulk.actions' | translate">
  <button type="button" class="chip" (click)="placing.set('shelf')">
    {{ 'bulk.shelf' | translate }}
  </button>
  <button type="button" class="chip" (click)="placing.set('collections')">
    {{ 'bulk.collection' | translate }}
  </button>
  <button type="button" class="chip" (click)="mark()">{{ 'bulk.mark' | translate }}</button>
  <button type="button" class="chip delete" (click)="delete()">
    {{ 'actions.delete' | translate }}
  </button>
</fieldset>
@if (placing(); as place) {
  <app-place-dialog
    [place]="place"
    [count]="count()"
    [apply]="apply"
    (closed)="placing.set(null)"
  />
}
