import { computed, type Signal, signal } from '@angular/core';
import { fold } from '#models/text/text';

/** With more options than this, a search finds the rest. */
const MOST_OFFERED = 12;

/** Cuts a long list of options down to the first that match a search. */
export class OptionSearch<Option extends { name: string }> {
  readonly text = signal('');
  readonly isNeeded = computed(() => this.all().length > MOST_OFFERED || this.text() !== '');
  readonly offered = computed(() => {
    const words = fold(this.text()).split(' ');
    const matches = (name: string): boolean => words.every((word) => name.includes(word));
    let room = MOST_OFFERED;
    return this.all().filter(
      (option) => (room > 0 && matches(fold(option.name)) && room-- > 0) || this.isKept(option),
    );
  });

  /** An option that is kept is always offered, so that it can be taken back. */
  constructor(
    private readonly all: Signal<readonly Option[]>,
    private readonly isKept: (option: Option) => boolean,
  ) {}
}
