import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SourceLane } from './source-lane';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Each takes so many seconds. Ten is a hang. */
const inquiries = (seconds) =>
  seconds.map((delay) => ({
    cancel: vi.fn(),
    failure: () => null,
    ask: vi.fn(
      () => new Promise((end) => setTimeout(end, delay * 1000, delay < 10 ? 'answered' : 'hung')),
    ),
  }));
const askedCount = (all) => all.filter(({ ask }) => ask.mock.calls.length > 0).length;

it('names a silent source, rests it after two hangs, and counts nobody as asked', async () => {
  const all = inquiries(Array(12).fill(10));
  const lane = new SourceLane('Slow', all, false);
  await vi.advanceTimersByTimeAsync(8000);
  expect(lane.patience.isOver()).toBe(true);
  await vi.advanceTimersByTimeAsync(2000);
  expect([lane.isRunning(), lane.patience.isOver()]).toEqual([false, false]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(askedCount(all)).toBe(4);
  expect(all[3].cancel).toHaveBeenCalled();
  expect(lane.unanswered()).toEqual(all);
});

it('goes on after one hang, and tries that page alone again', async () => {
  const all = inquiries([10, 4, 4, 4, 4, 4, 4, 4, 4]);
  const lane = new SourceLane('Slow', all, true);
  await vi.advanceTimersByTimeAsync(9000);
  expect(lane.patience.isOver()).toBe(false);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(askedCount(all)).toBe(9);
  lane.again();
  expect(all.map(({ ask }) => ask.mock.calls.length)).toEqual([2, 1, 1, 1, 1, 1, 1, 1, 1]);
  expect(all[0].ask).toHaveBeenLastCalledWith('background', true);
});
