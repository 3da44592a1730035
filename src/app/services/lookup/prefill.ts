import { inject, Injectable } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { Subject } from 'rxjs';
import type { BookFields } from '#models/book/book';
import type { NewCover } from '#models/covers/cover';
import { detailsBeside, type EditionLinks } from '#models/lookup/debt';
import type { Edition } from '#models/lookup/edition';
import { type Placement, placementIn } from '#models/lookup/placement';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { RemoteCovers } from './remote-covers';
import { RemoteDetails } from './remote-details';
import type { Urgency } from './request-queue';

/** How a new book starts. The promises are still on their way, and give null if they fail. */
export interface Draft extends Pick<Edition, 'isByTitle'> {
  fields: Partial<BookFields>;
  collectionIds?: string[];
  /** The reader knows that the library has this work. */
  isOtherFormat?: boolean;
  /** Where the promises fetch from, so that a saved book can ask again. */
  links?: EditionLinks;
  details?: Promise<Partial<BookFields> | null>;
  cover?: Promise<NewCover | null>;
}

/** Hands a draft from the Add screen or the scanner to the Edit screen, once. */
@Injectable({ providedIn: 'root' })
export class Prefill {
  private readonly details = inject(RemoteDetails);
  private readonly covers = inject(RemoteCovers);
  private readonly filter = inject(CatalogQuery).filter;
  private draft: Draft | null = null;

  /** Emits when a new book has been saved. */
  readonly saved$ = new Subject<void>();

  /** Set by "Save and add next", for as long as the reader goes on adding. */
  kept: Placement | null = null;

  constructor() {
    inject(Router).events.subscribe((event) => {
      if (event instanceof NavigationEnd && event.urlAfterRedirects === '/library')
        this.kept = null;
    });
  }

  offer(draft: Draft): void {
    this.draft = draft;
  }

  /** Starts to fetch what an edition's card lacks. */
  draftOf(edition: Edition, urgency?: Urgency): Draft {
    const { fields, cover, detailsUrl, isByTitle } = edition;
    const draft: Draft = { fields, isByTitle, links: { cover, detailsUrl } };
    if (detailsUrl) {
      const arriving = this.details.find(detailsUrl, urgency);
      draft.details = arriving.then((late) => detailsBeside(edition, late)).catch(() => null);
    }
    if (cover) draft.cover = this.covers.fetch(cover, urgency);
    return draft;
  }

  /** A book starts out where the last one went, or else in the part of the Library that is open. */
  placement(): Placement {
    return this.kept ?? placementIn(this.filter());
  }

  take(): Draft {
    const { shelfLocation, collectionIds } = this.placement();
    const draft = this.draft;
    this.draft = null;
    const wish = this.filter().ownership === 'wishlist' && { wishlist: true, owned: false };
    return { collectionIds, ...draft, fields: { ...wish, shelfLocation, ...draft?.fields } };
  }
}
