import { DestroyRef, inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { unlockUrl } from '#guards/unlocked';
import type { ReadingChoices } from '#models/book/reading-choices';
import { ParkedForm } from '#services/book/parked-form';
import { BookEditor } from './book-editor';
import type { FormValue } from './book-form';
import type { CoverSnapshot } from './covers/cover-draft';

interface Content {
  value: FormValue;
  untouched: FormValue;
  /** A value that the reader set is treated apart from one that the form filled in. */
  typedKeys: string[];
  reading: ReadingChoices;
  covers: CoverSnapshot;
}

/** Keeps the form while the reader is away at the Unlock screen, the camera or the photo picker. */
@Injectable()
export class FormParking {
  private readonly editor = inject(BookEditor);
  private readonly parkedForm = inject(ParkedForm);
  private readonly navigation = inject(NavController);
  private readonly router = inject(Router);
  private readonly url = this.router.url;
  /** As the router spells it, which escapes less. */
  private readonly unlockUrl = this.router.parseUrl(unlockUrl(this.url)).toString();
  private onReturn?: () => void;

  /** Whether this visit takes up a form that was parked when the app was ended. */
  readonly isResumed = this.parkedForm.current?.url === this.url;

  constructor() {
    inject(DestroyRef).onDestroy(() => this.release());
  }

  resume(): void {
    const { value, untouched, typedKeys, reading, covers } = this.parkedForm.current
      ?.content as Content;
    const { form } = this.editor;
    this.editor.begin(untouched);
    for (const key of typedKeys) form.get(key)?.markAsDirty();
    form.patchValue(value);
    this.editor.reading.choose(reading);
    this.editor.covers.restore(covers);
  }

  async during<T>(errand: () => Promise<T>): Promise<T> {
    // The two start together, since iOS opens its picker only within the tap.
    const parked = this.park();
    try {
      return await errand();
    } finally {
      await parked;
      this.release();
    }
  }

  /** Resolves when the form shows again. */
  async visitUnlock(): Promise<void> {
    await this.park();
    if (!(await this.navigation.navigateForward(this.unlockUrl))) return this.release();
    await new Promise<void>((resolve) => (this.onReturn = resolve));
  }

  comeBack(): void {
    this.release();
    this.onReturn?.();
  }

  /** Ionic keeps the form alive beneath that screen. */
  isKeptAt(url: string): boolean {
    return this.parkedForm.current !== undefined && url === this.unlockUrl;
  }

  private release(): void {
    this.parkedForm.release();
  }

  private park(): Promise<void> {
    const { form, untouched, reading, covers } = this.editor;
    const content: Content = {
      value: form.getRawValue(),
      untouched,
      typedKeys: Object.keys(form.controls).filter((key) => form.get(key)?.dirty),
      reading: reading.snapshot(),
      covers: covers.snapshot(),
    };
    const hasChanges = this.editor.hasUnsavedChanges();
    return this.parkedForm.park({ url: this.url, hasChanges, content });
  }
}
