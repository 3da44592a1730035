import { inject, Injectable } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { filter, firstValueFrom } from 'rxjs';
import type { Work } from '#models/authors/work';
import { Books } from '#services/book/books';
import { Catalog } from '#services/catalog/catalog';
import { RemoteCovers } from '#services/lookup/remote-covers';

interface Wish {
  bookId: string;
  /** The book does not wait for its cover. False if that could not be fetched after all. */
  coverSaved: Promise<boolean>;
}

@Injectable({ providedIn: 'root' })
export class Wishlist {
  private readonly books = inject(Books);
  private readonly entries = toObservable(inject(Catalog).entries);
  private readonly covers = inject(RemoteCovers);
  private readonly saving = new Map<string, Promise<Wish>>();

  /** Asking again while the work is being saved makes no second book. */
  add(work: Work): Promise<Wish> {
    const wish =
      this.saving.get(work.id) ?? this.save(work).finally(() => this.saving.delete(work.id));
    this.saving.set(work.id, wish);
    return wish;
  }

  private async save({ fields, cover }: Work): Promise<Wish> {
    const bookId = await this.books.create({ fields: { ...fields, owned: false, wishlist: true } });
    const coverSaved = this.saveCover(bookId, cover);
    // Until the catalog has the book, the work's card would offer it again.
    await firstValueFrom(
      this.entries.pipe(filter((all) => all?.some(({ id }) => id === bookId) ?? true)),
    );
    return { bookId, coverSaved };
  }

  private async saveCover(bookId: string, urls: Work['cover']): Promise<boolean> {
    if (!urls?.fullUrl) return true;
    const cover = await this.covers.fetch({ ...urls, fullUrl: urls.fullUrl });
    const saving = cover && this.books.update(bookId, { addCovers: [cover] }).then(() => true);
    return saving?.catch(() => false) ?? false;
  }
}
