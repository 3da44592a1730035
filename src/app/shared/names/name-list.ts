import { NgTemplateOutlet } from '@angular/common';
import {
  Component,
  computed,
  contentChild,
  effect,
  inject,
  input,
  output,
  signal,
  TemplateRef,
  untracked,
} from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { createOutline } from 'ionicons/icons';
import type { NamedCount } from '#models/catalog/counts/named-count';
import { Problem } from '#models/failures/problem';
import { memoized } from '#models/text/memoized';
import { fold, tidyLine } from '#models/text/text';
import type { KnownKind } from '#services/catalog/known-values';
import type { RowPlace } from '#services/catalog/library-visits';
import { IconButton } from '#shared/controls/icon-button';
import { NameForm } from '#shared/controls/name-form';
import { ROW_HEIGHT, RowWindow } from './row-window';

/** Names with their counts, to open or rename. A projected template takes the count's place. */
@Component({
  selector: 'app-name-list',
  imports: [IconButton, NameForm, NgTemplateOutlet, TranslatePipe],
  templateUrl: './name-list.html',
  styleUrl: './name-list.scss',
  providers: [RowWindow],
  host: { '[class]': 'look()', '[style.--row-height.px]': 'rowHeight' },
})
export class NameList<Item extends NamedCount> {
  readonly items = input.required<readonly Item[]>();
  /** Only the names that hold each of its words are listed. */
  readonly searched = input('');
  /** A new value, such as another order, takes the list back to its top. */
  readonly view = input<unknown>();
  readonly look = input<'index' | 'boards'>('index');
  /** A last row that is no name, such as "No shelf yet". */
  readonly rest = input<Item | null>(null);
  /** It gets a tidy name that is not blank. False, or a failure, keeps the form open. */
  readonly rename = input<((item: Item, name: string) => Promise<boolean>) | null>(null);
  readonly suggest = input<KnownKind | null>(null);
  readonly startAt = input<RowPlace>();
  readonly opened = output<{ item: Item; row: RowPlace }>();

  private readonly folded = memoized(fold);
  protected readonly window = inject(RowWindow);
  protected readonly detail = contentChild(TemplateRef);
  protected readonly rowHeight = ROW_HEIGHT;
  protected readonly renameIcon = createOutline;
  protected readonly renamingKey = signal<string | null>(null);

  protected readonly found = computed(() => {
    const words = fold(this.searched()).split(' ').filter(Boolean);
    if (words.length === 0) return this.items();
    return this.items().filter(({ name }) =>
      words.every((word) => this.folded(name).includes(word)),
    );
  });
  private readonly renamingIndex = computed(() => {
    const key = this.renamingKey();
    return key === null ? -1 : this.found().findIndex((item) => item.key === key);
  });

  /** An open form stays, however far the reader scrolls, and so does the last row. */
  protected readonly rows = computed(() => {
    const [found, rest, from] = [this.found(), this.rest(), this.window.from()];
    const near = found.slice(from, this.window.to()).map((_, at) => from + at);
    const last = rest && !this.searched() ? found.length : found.length - 1;
    const indexes = [...new Set([...near, this.renamingIndex(), last])]
      .filter((index) => index >= 0)
      .sort((a, b) => a - b);
    return indexes.map((index, at) => ({
      index,
      item: found[index] ?? (rest as Item),
      skipped: index - (indexes[at - 1] ?? -1) - 1,
      total: last + 1,
    }));
  });

  constructor() {
    let hasStarted = false;
    const hasItems = computed(() => this.items().length > 0);
    effect(() => {
      this.searched();
      this.view();
      if (!hasItems()) return;
      const place = hasStarted ? undefined : untracked(this.startAt);
      hasStarted = true;
      this.renamingKey.set(null);
      untracked(() => (place ? void this.window.goTo(place) : this.window.restart()));
    });
  }

  protected readonly save = async (typed: string): Promise<void> => {
    const [index, name] = [this.renamingIndex(), tidyLine(typed)];
    if (!name) throw new Problem('invalid.nameRequired');
    if (await this.rename()?.(this.found()[index] as Item, name)) await this.endRenaming(index);
  };

  protected async endRenaming(index: number): Promise<void> {
    this.renamingKey.set(null);
    await this.window.drawn();
    // The form that had the focus is gone.
    const row = this.window.rowAt(Math.min(index, this.found().length - 1));
    row?.querySelector<HTMLElement>('.rename')?.focus();
  }
}
