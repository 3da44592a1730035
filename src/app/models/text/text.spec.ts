import { expect, it } from 'vitest';
import { hash } from './text';

// Packs, safety copy folders and cloth bindings all depend on these.
it.each([
  ['', 2166103257],
  ['a', 3826044192],
  ['3f1c9a52-7b0e-4d61-9c35-0a8e2d4b6f17', 2879883537],
  ['L’Été 🌊', 4111845637],
])('the hash of %j is %i, for ever', (text, value) => expect(hash(text)).toBe(value));
