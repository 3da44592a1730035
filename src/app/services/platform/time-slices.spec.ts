import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { inSlices } from './time-slices';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.restoreAllMocks().useRealTimers());

/** Each step takes 4 ms. */
function work(steps) {
  const job = { taken: 0, step: () => ++job.taken < steps, onDone: vi.fn() };
  vi.spyOn(performance, 'now').mockImplementation(() => job.taken * 4);
  return job;
}

it('waits, pauses after each slice, and says once that it is done', () => {
  const job = work(5);
  inSlices(job.step, 100).subscribe(job.onDone);
  vi.advanceTimersByTime(99);
  expect(job.taken).toBe(0);
  vi.advanceTimersToNextTimer();
  expect([job.taken, job.onDone.mock.calls.length]).toEqual([2, 0]);
  vi.runAllTimers();
  expect([job.taken, job.onDone.mock.calls.length]).toEqual([5, 1]);
});

it('stops when nobody waits for it any more', () => {
  const job = work(5);
  const running = inSlices(job.step, 100).subscribe(job.onDone);
  vi.advanceTimersToNextTimer();
  running.unsubscribe();
  vi.runAllTimers();
  expect([job.taken, job.onDone.mock.calls.length]).toEqual([2, 0]);
});
