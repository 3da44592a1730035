import { ElementRef, inject, Injectable } from '@angular/core';
import type { Message } from '#models/text/message';
import { RecentlyDeleted } from '#services/deleted/recently-deleted';
import { ReplacedLibraries } from '#services/deleted/replaced-libraries';
import { type PlannedStep, Steps } from '#services/deleted/steps';
import { Language } from '#services/settings/language';
import type { WaitingKind } from '#services/storage/kept/discard';
import { Toasts } from '#services/text/toasts';
import { Dialogs } from '#shared/dialogs/dialogs';
import { Task } from '#shared/tasks/task';
import { stepCost } from './costs';

type Question = Parameters<Dialogs['confirm']>[0];

/** Quicker work needs no dialog that holds the app. */
const SLOW_MS = 400;

const FOR_GOOD = { yes: 'deleted.forGood', isDestructive: true };
const FOR_GOOD_MESSAGES = {
  books: 'deleted.forGoodBook',
  collections: 'deleted.forGoodCollection',
};

/** What the reader can do in Recently deleted: each with its question, and its outcome. */
@Injectable()
export class DeletedActions {
  private readonly deleted = inject(RecentlyDeleted);
  private readonly libraries = inject(ReplacedLibraries);
  private readonly steps = inject(Steps);
  private readonly dialogs = inject(Dialogs);
  private readonly language = inject(Language);
  private readonly toasts = inject(Toasts);
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  readonly task = new Task();

  putBack(kind: WaitingKind, id: string, name: string): Promise<void> {
    return this.run(null, async () => {
      await this.deleted.putBack(kind, [id]);
      return { key: 'deleted.isBack', params: { name } };
    });
  }

  putBackAll(count: number): Promise<void> {
    const title = { key: 'deleted.putBackAllTitle', params: { count } };
    const question = { title, message: 'deleted.putBackAllMessage', yes: 'deleted.putBack' };
    return this.run(question, async () => ({
      key: 'deleted.areBack',
      params: { count: await this.deleted.putBack('books') },
    }));
  }

  deleteForGood(kind: WaitingKind, id: string, name: string): Promise<void> {
    const title = { key: 'deleted.forGoodTitle', params: { name } };
    const question = { ...FOR_GOOD, title, message: FOR_GOOD_MESSAGES[kind] };
    return this.letGo(question, () => this.deleted.deleteForGood(kind, [id]));
  }

  takeBack(step: PlannedStep): Promise<void> {
    const message = this.inLines(stepCost(step));
    const question = { title: 'deleted.takeBackTitle', message, yes: 'deleted.takeBack' };
    return this.run(question, async () => {
      await this.steps.takeBack(step);
      return { key: 'deleted.takenBack' };
    });
  }

  makeFinal({ kind }: PlannedStep): Promise<void> {
    const question = {
      title: 'deleted.finalTitle',
      message: 'deleted.finalMessage',
      yes: 'deleted.makeFinal',
    };
    return this.letGo(question, () => this.deleted.forgetSteps(kind));
  }

  putBackLibrary(id: string, cost: Message[]): Promise<void> {
    const question = {
      title: 'deleted.libraryTitle',
      message: this.inLines(cost),
      yes: 'deleted.putBack',
    };
    return this.run(question, async () => {
      await this.libraries.takeBack(id);
      return { key: 'deleted.libraryIsBack' };
    });
  }

  deleteLibrary(id: string): Promise<void> {
    const question = {
      ...FOR_GOOD,
      title: 'deleted.forGoodLibraryTitle',
      message: 'deleted.forGoodLibrary',
    };
    return this.letGo(question, () => this.libraries.drop((library) => library.id === id));
  }

  empty(): Promise<void> {
    const question = { ...FOR_GOOD, title: 'deleted.emptyTitle', message: 'deleted.emptyMessage' };
    return this.letGo(question, () => this.deleted.empty());
  }

  private inLines(sentences: Message[]): Message {
    const text = sentences.map((sentence) => this.language.text(sentence)).join('\n');
    return { key: 'deleted.lines', params: { text } };
  }

  private letGo(question: Question, work: () => Promise<void>): Promise<void> {
    return this.run(question, () => work().then(() => ({ key: 'deleted.done' })));
  }

  /** `work` gives what to tell the reader. */
  private run(question: Question | null, work: () => Promise<Message>): Promise<void> {
    return this.task.run(async () => {
      if (question && !(await this.dialogs.confirm(question))) return;
      const slow = setTimeout(() => this.task.showProgress('bulk.working'), SLOW_MS);
      const working = work().finally(() => clearTimeout(slow));
      if (!(await this.dialogs.attempt(working, 'deleted.failed'))) return;
      // The button that had the focus goes with its card.
      this.page.querySelector('h1')?.focus();
      void this.toasts.show(await working);
    });
  }
}
