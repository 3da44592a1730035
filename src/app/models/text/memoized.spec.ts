import { expect, it, vi } from 'vitest';
import { memoized } from './memoized';

it('works an answer out once, and again only after more texts than it keeps', () => {
  const answer = vi.fn((text) => text.length);
  const lengthOf = memoized(answer, 2);
  expect(['a', '', 'a', '', 'abc', 'a'].map(lengthOf)).toEqual([1, 0, 1, 0, 3, 1]);
  expect(answer.mock.calls.flat()).toEqual(['a', '', 'abc', 'a']);
});
