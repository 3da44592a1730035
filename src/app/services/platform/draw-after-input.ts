import { ApplicationRef, inject } from '@angular/core';

const INPUT_EVENTS = ['click', 'keydown', 'input', 'change'];
const CHOICES = '[type=checkbox], [type=radio], select';

/** A choice is heard only with its `change`, and drawing before that could overwrite it. */
function isUnheardChoice({ type, target }: Event): boolean {
  return type !== 'change' && target instanceof Element && target.matches(CHOICES);
}

/**
 * Angular draws with the next frame. A busy phone may hand over a second tap or key before that,
 * and its handler would work on the values from before the first.
 */
export function drawAfterInput(): void {
  const app = inject(ApplicationRef);
  const draw = (event: Event): void => {
    // Drawing can itself cause such an event, and must end before it starts again.
    if (!isUnheardChoice(event)) queueMicrotask(() => app.tick());
  };
  for (const name of INPUT_EVENTS) addEventListener(name, draw);
  // A dialog's `close` does not bubble, so this joins the end of the dialog's own listeners.
  addEventListener('close', ({ target }) => target?.addEventListener('close', draw), true);
}
