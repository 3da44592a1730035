import { inject, Injectable } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { clip } from '#models/text/text';
import { Prefill } from '#services/lookup/prefill';
import { Trail } from '#services/platform/trail';
import { Toasts } from '#services/text/toasts';
import { BookEditor } from '../book-editor';
import { toFields } from '../book-form';

const NEW_BOOK = '/books/new';

/** Where the reader goes once the form is saved. */
@Injectable()
export class AfterSave {
  private readonly editor = inject(BookEditor);
  private readonly navigation = inject(NavController);
  private readonly prefill = inject(Prefill);
  private readonly toasts = inject(Toasts);
  private readonly trail = inject(Trail);
  /** Counts the blank forms that followed each other. A route that differs gets a new screen. */
  private readonly turn = Number(inject(ActivatedRoute).snapshot.params['turn'] ?? 0);

  readonly isContinued = this.turn > 0;

  async showBook(id: string, isNew: boolean): Promise<void> {
    const [url, options] = [`/books/${id}`, { replaceUrl: true }];
    if (!isNew) return void (await this.navigation.navigateBack(url, options));
    this.prefill.saved$.next();
    this.trail.forget('/add');
    await this.navigation.navigateForward(url, options);
  }

  /** A book that was typed from nothing is followed by a blank form, any other by its lookup. */
  async addNext(): Promise<void> {
    const value = this.editor.value();
    const { title, shelfLocation } = toFields(value);
    this.prefill.kept = { shelfLocation, collectionIds: value.collectionIds };
    this.prefill.saved$.next();
    void this.toasts.show({ key: 'edit.saved', params: { title: clip(title, 60) } });
    const { untouched } = this.editor;
    if (untouched.title || untouched.isbn13) return void (await this.trail.back('/add'));
    const options = { replaceUrl: true, browserUrl: NEW_BOOK };
    await this.navigation.navigateForward(`${NEW_BOOK};turn=${this.turn + 1}`, options);
  }
}
