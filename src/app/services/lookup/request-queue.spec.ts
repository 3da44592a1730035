import { of } from 'rxjs';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { RequestQueue } from './request-queue';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

it('starts one request a second, the awaited first, and none that was given up', () => {
  const [queue, started] = [new RequestQueue(), []];
  const ask = (name, urgency) =>
    queue.send(of(name), urgency).subscribe(() => started.push(`${name} at ${Date.now()}`));
  ask('first', 'background');
  ask('later', 'background');
  ask('given up', 'awaited').unsubscribe();
  ask('awaited', 'awaited');
  vi.advanceTimersByTime(5500);
  ask('after a lull', 'background');
  expect(started).toEqual([
    'first at 0',
    'awaited at 1000',
    'later at 2000',
    'after a lull at 5500',
  ]);
});
