import {
  afterNextRender,
  Component,
  ElementRef,
  inject,
  Injector,
  signal,
  viewChild,
} from '@angular/core';
import { ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import type { HasUnsavedChanges } from '#guards/unsaved-changes';
import type { BookRecord } from '#models/book/book';
import type { TitleQuery } from '#models/lookup/book-source';
import { describeFailure } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { Trail } from '#services/platform/trail';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { OwnershipToggles } from '#shared/book/ownership-toggles';
import { RatingInput } from '#shared/rating/rating-input';
import { TitleBar } from '#shared/shell/title-bar';
import { AuthorField } from './author-field';
import { BookEditor } from './book-editor';
import { CollectionPicker } from '#shared/book/collection-picker';
import { OwnCopies } from '#shared/book/own-copies';
import { CoverEditor } from './covers/cover-editor';
import { NumberField } from '#shared/controls/number-field';
import { TextField } from '#shared/controls/text-field';
import { TitleLookup } from '#shared/lookup/title-lookup';
import { AfterSave } from './saving/after-save';
import { allAuthors } from './book-form';
import { FormParking } from './form-parking';
import { LanguageField } from './language-field';
import { MoreFields } from './more/more-fields';
import { ReadingSection } from './reading/reading-section';

@Component({
  selector: 'app-edit-book-page',
  imports: [
    AuthorField,
    CollectionPicker,
    CoverEditor,
    IonButton,
    IonContent,
    IonHeader,
    IonSpinner,
    LanguageField,
    MessagePipe,
    MoreFields,
    NumberField,
    OwnCopies,
    OwnershipToggles,
    RatingInput,
    ReactiveFormsModule,
    ReadingSection,
    TextField,
    TitleBar,
    TitleLookup,
    TranslatePipe,
  ],
  providers: [AfterSave, BookEditor, FormParking],
  templateUrl: './edit-book-page.html',
  styleUrl: './edit-book-page.scss',
  host: { '(window:beforeunload)': 'askBeforeClosing($event)' },
})
export class EditBookPage implements HasUnsavedChanges {
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);
  private readonly afterSave = inject(AfterSave);
  private readonly trail = inject(Trail);
  private readonly outlet = inject(IonRouterOutlet);
  private readonly parking = inject(FormParking);
  private readonly collectionPicker = viewChild(CollectionPicker);
  private readonly record = inject(ActivatedRoute).snapshot.data['record'] as
    BookRecord | undefined;

  protected readonly editor = inject(BookEditor);
  protected readonly id = this.record?.book.id;
  protected readonly fields = this.editor.form.controls;
  protected readonly failure = signal<Message | null>(null);
  protected readonly titleQuery = signal<TitleQuery | null>(null);
  protected readonly isSaving = signal(false);

  constructor() {
    if (this.record) this.editor.edit(this.record);
    else this.editor.create();
    if (this.parking.isResumed) this.parking.resume();
  }

  ionViewDidEnter(): void {
    this.parking.comeBack();
    // The swipe would slide the form away before the guard could ask.
    this.outlet.swipeGesture = false;
    if (this.afterSave.isContinued)
      this.page.querySelector<HTMLElement>('app-text-field input')?.focus();
  }

  ionViewWillLeave(): void {
    this.outlet.swipeGesture = document.documentElement.classList.contains('ios');
  }

  hasUnsavedChanges(nextUrl: string): boolean {
    return !this.parking.isKeptAt(nextUrl) && this.editor.hasUnsavedChanges();
  }

  stopSaving(): Promise<unknown> {
    return this.editor.stopSaving();
  }

  protected askBeforeClosing(event: Event): void {
    if (this.editor.hasUnsavedChanges()) event.preventDefault();
  }

  protected cancel(): void {
    void this.trail.back(this.id && `/books/${this.id}`);
  }

  protected findByTitle(): void {
    const value = this.editor.value();
    const { title, language } = value;
    this.titleQuery.set({ title, author: allAuthors(value)[0] ?? '', language });
  }

  protected async save(then: 'show' | 'next'): Promise<void> {
    if (this.isSaving()) return;
    this.isSaving.set(true);
    this.failure.set(null);
    try {
      const id = (await this.validate()) && (await this.editor.save());
      // From here on the form stays locked, so that a second tap cannot save it again.
      if (id)
        return await (then === 'next'
          ? this.afterSave.addNext()
          : this.afterSave.showBook(id, !this.id));
    } catch (error) {
      this.failure.set(describeFailure(error));
    }
    this.isSaving.set(false);
  }

  private async validate(): Promise<boolean> {
    const { form } = this.editor;
    await this.collectionPicker()?.addDraft();
    if (form.valid) return true;
    for (const control of Object.values(form.controls).filter(({ invalid }) => invalid)) {
      control.markAsDirty();
      control.markAsTouched();
    }
    afterNextRender(() => this.showErrors(), { injector: this.injector });
    return false;
  }

  private showErrors(): void {
    const invalid = [...this.page.querySelectorAll<HTMLElement>('[aria-invalid=true]')];
    for (const control of invalid) control.closest('details')?.setAttribute('open', '');
    invalid[0]?.focus();
  }
}
