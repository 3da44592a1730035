import { inject, Injectable } from '@angular/core';
import { boughtWish } from '#models/authors/bought-wish';
import type { Work } from '#models/authors/work';
import type { Edition } from '#models/lookup/edition';
import { Books } from '#services/book/books';
import { Catalog } from '#services/catalog/catalog';
import { LateArrivals } from '#services/lookup/late-arrivals';
import { Prefill } from '#services/lookup/prefill';

interface Wish {
  bookId: string;
  /** The book does not wait for its cover. False if that has failed, and is owed. */
  coverSaved: Promise<boolean>;
}

@Injectable({ providedIn: 'root' })
export class Wishlist {
  private readonly books = inject(Books);
  private readonly catalog = inject(Catalog);
  private readonly prefill = inject(Prefill);
  private readonly late = inject(LateArrivals);
  private readonly saving = new Map<string, Promise<Wish>>();

  /** Asking again while the work is being saved makes no second book. */
  add(work: Work): Promise<Wish> {
    const wish =
      this.saving.get(work.id) ?? this.save(work).finally(() => this.saving.delete(work.id));
    this.saving.set(work.id, wish);
    return wish;
  }

  /** Shelves a wish where new books go, and fills it in from the edition, if one is known. */
  async buy(id: string, edition?: Edition): Promise<void> {
    const { shelfLocation, collectionIds } = this.prefill.placement();
    await this.books.update(id, boughtWish({ ...edition?.fields, shelfLocation }, collectionIds));
    if (!edition) return;
    const hasCover = (await this.books.find(id))?.book.mainCoverId;
    await this.late.complete(
      id,
      this.prefill.draftOf(hasCover ? { ...edition, cover: null } : edition),
    );
  }

  private async save(work: Work): Promise<Wish> {
    const bookId = await this.books.create({
      fields: { ...work.fields, owned: false, wishlist: true },
    });
    const coverSaved = this.saveCover(bookId, work);
    // Until the catalog has the book, the work's card would offer it again.
    await this.catalog.upToDate();
    return { bookId, coverSaved };
  }

  private async saveCover(bookId: string, { fields, cover: urls }: Work): Promise<boolean> {
    if (!urls?.fullUrl) return true;
    const cover = { ...urls, fullUrl: urls.fullUrl };
    const draft = this.prefill.draftOf({ fields, cover, detailsUrl: null, sources: [] });
    await this.late.completeAll(new Map([[bookId, draft]]));
    return Boolean(await draft.cover);
  }
}
