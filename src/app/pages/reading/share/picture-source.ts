import { inject, Injectable } from '@angular/core';
import { firstValueFrom } from 'rxjs';
import { CoverImages } from '#services/covers/cover-images';
import { Language } from '#services/settings/language';
import { Almanac } from '../almanac';
import { Wording } from '../wording';
import { MAX_JACKETS, MAX_PERIODS, type PictureContent } from './year-picture';

/** Gathers what the picture of the open year shows. */
@Injectable()
export class PictureSource {
  private readonly almanac = inject(Almanac);
  private readonly wording = inject(Wording);
  private readonly language = inject(Language);
  private readonly images = inject(CoverImages);

  async content(): Promise<PictureContent> {
    const { almanac, wording } = this;
    const span = almanac.span();
    const dated = almanac.periods().filter(({ at }) => at !== null);
    const bestRated = almanac.books().toSorted((a, b) => (b.rating ?? 0) - (a.rating ?? 0));
    const jackets = bestRated.slice(0, MAX_JACKETS).map(async ({ title, coverId }) => ({
      title,
      // One that cannot be read gets its cloth, as on the screen.
      image: coverId ? await this.imageOf(coverId).catch(() => null) : null,
    }));
    return {
      heading: this.language.text(span === 'all' ? 'year.myBooks' : 'year.myYear'),
      name: almanac.name(),
      totals: wording.totalsOf(almanac.sums()),
      periods: dated.slice(-MAX_PERIODS).map(({ at, books }) => ({
        name: wording.period(span, at, 'short'),
        books,
        amount: wording.number(books),
      })),
      footnotes: this.footnotes(),
      jackets: await Promise.all(jackets),
    };
  }

  private footnotes(): string[] {
    const [first, second] = this.almanac.authors();
    const isAhead = first && first.finishes.length > (second?.finishes.length ?? 1);
    const names = {
      'year.topAuthor': isAhead ? first.name : null,
      'year.longestIs': this.almanac.longest()?.title,
    };
    return Object.entries(names).flatMap(([key, name]) =>
      name ? this.language.text({ key, params: { name } }) : [],
    );
  }

  private async imageOf(coverId: string): Promise<HTMLImageElement> {
    const image = new Image();
    image.src = await firstValueFrom(this.images.urlOf(coverId, 'thumbnail'));
    await image.decode();
    return image;
  }
}
