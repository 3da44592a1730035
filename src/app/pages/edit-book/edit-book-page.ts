import {
  afterNextRender,
  Component,
  computed,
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
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import type { HasUnsavedChanges } from '../../guards/unsaved-changes';
import type { BookRecord } from '../../models/book/book';
import { bookLanguages } from '../../models/settings/language';
import { describeFailure, type Message } from '../../models/text/problem';
import { Language } from '../../services/settings/language';
import { Prefill } from '../../services/lookup/prefill';
import { Trail } from '../../services/platform/trail';
import { Field } from '../../shared/field';
import { MessagePipe } from '../../shared/message-pipe';
import { OwnershipToggles } from '../../shared/ownership-toggles';
import { RatingInput } from '../../shared/rating-input';
import { StatusPicker } from '../../shared/status-picker';
import { TitleBar } from '../../shared/title-bar';
import { AuthorField } from './author-field';
import { BookEditor } from './book-editor';
import { CollectionPicker } from '../../shared/collection-picker';
import { CoverEditor } from './cover-editor';
import { DayField } from './day-field';
import { TextField } from '../../shared/text-field';

@Component({
  selector: 'app-edit-book-page',
  imports: [
    AuthorField,
    CollectionPicker,
    CoverEditor,
    DayField,
    Field,
    IonButton,
    IonContent,
    IonHeader,
    MessagePipe,
    OwnershipToggles,
    RatingInput,
    ReactiveFormsModule,
    StatusPicker,
    TextField,
    TitleBar,
    TranslatePipe,
  ],
  providers: [BookEditor],
  templateUrl: './edit-book-page.html',
  styleUrl: './edit-book-page.scss',
  host: { '(window:beforeunload)': 'askBeforeClosing($event)' },
})
export class EditBookPage implements HasUnsavedChanges {
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);
  private readonly navigation = inject(NavController);
  private readonly trail = inject(Trail);
  private readonly outlet = inject(IonRouterOutlet);
  private readonly locale = inject(Language).locale;
  private readonly collectionPicker = viewChild(CollectionPicker);
  private readonly record = inject(ActivatedRoute).snapshot.data['record'] as
    BookRecord | undefined;
  private isSaving = false;

  protected readonly editor = inject(BookEditor);
  protected readonly id = this.record?.book.id;
  protected readonly fields = this.editor.form.controls;
  protected readonly failure = signal<Message | null>(null);
  protected readonly languages = computed(() => bookLanguages(this.locale()));

  constructor() {
    if (this.record) this.editor.edit(this.record);
    else this.editor.create(inject(Prefill).take());
  }

  /** The swipe would slide the form away before the guard could ask. */
  ionViewDidEnter(): void {
    this.outlet.swipeGesture = false;
  }

  ionViewWillLeave(): void {
    this.outlet.swipeGesture = document.documentElement.classList.contains('ios');
  }

  hasUnsavedChanges(): boolean {
    return this.editor.hasUnsavedChanges();
  }

  protected askBeforeClosing(event: Event): void {
    if (this.hasUnsavedChanges()) event.preventDefault();
  }

  protected cancel(): void {
    void this.trail.back(this.id && `/books/${this.id}`);
  }

  protected async save(): Promise<void> {
    if (this.isSaving) return;
    this.isSaving = true;
    this.failure.set(null);
    try {
      const id = (await this.validate()) && (await this.editor.save());
      // From here on the form stays locked, so that a second tap cannot save it again.
      if (id) return await this.showBook(id);
    } catch (error) {
      this.failure.set(describeFailure(error));
    }
    this.isSaving = false;
  }

  private async validate(): Promise<boolean> {
    const { form } = this.editor;
    await this.collectionPicker()?.addDraft();
    if (form.valid) return true;
    for (const control of Object.values(form.controls).filter(({ invalid }) => invalid)) {
      control.markAsDirty();
      control.markAsTouched();
    }
    afterNextRender(() => this.page.querySelector<HTMLElement>('[aria-invalid=true]')?.focus(), {
      injector: this.injector,
    });
    return false;
  }

  private async showBook(id: string): Promise<void> {
    const [url, options] = [`/books/${id}`, { replaceUrl: true }];
    this.trail.forget('/add');
    if (this.id) await this.navigation.navigateBack(url, options);
    else await this.navigation.navigateForward(url, options);
  }
}
