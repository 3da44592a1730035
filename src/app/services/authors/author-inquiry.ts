import { computed, effect, inject, type Signal, untracked } from '@angular/core';
import type { AuthorQuery } from '#models/authors/findings';
import { toProfile } from '#models/authors/profile';
import { fullTitle } from '#models/authors/same-book/title-parts';
import type { Book } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { baseLanguage } from '#models/settings/language';
import { Remote } from '#services/lookup/remote';
import { AUTHOR_SOURCES } from './author-sources';
import { SourceInquiry } from './source-inquiry';

/** What all sources say about one author. It shows the cache, and sends nothing until asked. */
export class AuthorInquiry {
  readonly sources: SourceInquiry[];

  readonly isPending = computed(() => this.sources.some(({ isPending }) => isPending()));
  readonly slowSources = computed(() =>
    this.sources.filter(({ patience }) => patience.isOver()).map(({ name }) => name),
  );
  readonly hasMore = computed(() => this.sources.some(({ hasMore }) => hasMore()));
  readonly failures = computed(() => [
    ...new Set(this.sources.flatMap(({ failure }) => failure() ?? [])),
  ]);
  /** Whether every source has answered, now or earlier. */
  readonly isComplete = computed(() => this.sources.every(({ answer }) => answer()));
  readonly profile = computed(() => {
    const findings = this.sources.flatMap(({ answer }) => answer()?.findings ?? []);
    return toProfile(findings, this.query, this.isFinal());
  });

  private readonly isFinal = computed(() => this.isComplete() || !this.isPending());

  constructor(
    readonly query: AuthorQuery,
    remote: Remote,
  ) {
    this.sources = AUTHOR_SOURCES.map((source) => new SourceInquiry(source, query, remote));
  }

  ask(): void {
    for (const source of this.sources) void source.ask('awaited', false);
  }

  askForMore(): void {
    for (const source of this.sources) if (source.hasMore()) void source.ask('awaited', true);
  }

  retry(): void {
    for (const source of this.sources) if (source.failure()) void source.ask('awaited', true);
  }

  /** Cancels its requests, the waiting ones too. */
  stop(): void {
    for (const source of this.sources) source.stop();
  }
}

export function toAuthorQuery(
  name: string,
  book: AuthorQuery['book'] & Pick<Book, 'subtitle' | 'language'>,
): AuthorQuery {
  const { isbn13, publishedYear, language } = book;
  return {
    name,
    language: language ?? baseLanguage(navigator.language),
    book: { title: fullTitle(book), isbn13, publishedYear },
  };
}

/** An inquiry that lasts while its component does, and while the query says the same. */
export function inquiryAbout(query: () => AuthorQuery): Signal<AuthorInquiry> {
  const remote = inject(Remote);
  const steady = computed(query, { equal: isSame });
  const inquiry = computed(() => {
    const current = steady();
    return untracked(() => new AuthorInquiry(current, remote));
  });
  effect((onCleanup) => {
    const current = inquiry();
    onCleanup(() => current.stop());
  });
  return inquiry;
}
