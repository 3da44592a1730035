import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { NamedCount } from '#models/catalog/counts/named-count';
import { type Place, placesOf } from '#models/series/places';
import { mainAuthor, type Member, type Series, seriesPath } from '#models/series/series-groups';
import { type Standing, standingOf } from '#models/series/standing';

/** A series of the library. Each thing about it is worked out once, when a screen first asks. */
export class ListedSeries implements NamedCount {
  readonly name: string;
  readonly count: number;
  readonly members: Member<CatalogEntry>[];
  private knownAuthor?: string;
  private knownPlaces?: Place<CatalogEntry>[];
  private knownStanding?: Standing<CatalogEntry>;

  constructor(readonly series: Series<CatalogEntry>) {
    this.name = series.name;
    this.members = series.members;
    this.count = series.members.length;
  }

  get key(): string {
    return `${this.series.key}\n${this.note}`;
  }

  /** Its author, which tells two series of one name apart. */
  get note(): string {
    return (this.knownAuthor ??= mainAuthor(this.series));
  }

  get path(): string {
    return seriesPath(this.members[0] as Member<CatalogEntry>);
  }

  get places(): Place<CatalogEntry>[] {
    return (this.knownPlaces ??= placesOf(this.members));
  }

  get standing(): Standing<CatalogEntry> {
    return (this.knownStanding ??= standingOf(this.places));
  }
}
