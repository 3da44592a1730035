import { computed, inject, Injectable } from '@angular/core';
import { FACETS } from '#models/catalog/counts/facets';
import type { NamedCount } from '#models/catalog/counts/named-count';
import type { Filter } from '#models/catalog/filter';
import { languageName } from '#models/settings/language';
import { BROWSE_KINDS, type BrowseKind } from '#services/catalog/browse-view';
import { Counts } from '#services/catalog/counts';
import { LibrarySeries } from '#services/series/library-series';
import type { ListedSeries } from '#services/series/listed-series';
import { Language } from '#services/settings/language';

/** Each of Browse's lists, in the reader's language. */
@Injectable()
export class BrowseLists {
  private readonly counts = inject(Counts);
  private readonly series = inject(LibrarySeries);
  private readonly language = inject(Language);

  /** A list that would be empty is not offered. */
  readonly kinds = computed(() =>
    BROWSE_KINDS.filter((kind) =>
      kind === 'series' ? this.series.all().length > 0 : this.counts.filledKinds().includes(kind),
    ),
  );

  byName(kind: BrowseKind): readonly NamedCount[] {
    if (kind === 'series') return this.series.all();
    const counted = this.counts.of[kind]();
    if (kind === 'author' || kind === 'publisher') return counted;
    const named = counted.map((item) => ({ ...item, name: this.nameOf(kind, item.key) }));
    const collator = new Intl.Collator(this.language.locale(), { numeric: true });
    return named.sort((a, b) => collator.compare(a.name, b.name));
  }

  filterFor(kind: BrowseKind, item: NamedCount): Filter {
    if (kind === 'series') return { series: this.series.booksOf(item as ListedSeries) };
    return FACETS[kind].filterFor(item);
  }

  private nameOf(kind: 'language' | 'decade' | 'format', code: string): string {
    if (kind === 'language') return languageName(code, this.language.locale());
    if (kind === 'format') return this.language.text(`formats.${code}`);
    return this.language.text({ key: 'filter.decadeName', params: { decade: code } });
  }
}
