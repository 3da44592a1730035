import { expect, it, vi } from 'vitest';
import { Problem } from '#models/failures/problem';
import { Task } from './task';

it('starts nothing while it is running, and runs again after a failure', async () => {
  const task = new Task();
  const second = vi.fn();
  const first = task.run(async () => {
    task.showProgress('lists.adding')(0.5);
    throw new Problem('lists.stopped');
  });
  expect(task.progress()).toEqual({ label: 'lists.adding', fraction: 0.5 });
  await Promise.all([first, task.run(second)]);
  expect(second).not.toHaveBeenCalled();
  expect([task.failure().key, task.progress()]).toEqual(['lists.stopped', null]);

  await task.run(async () => task.succeed({ key: 'lists.undone' }));
  expect(task.outcome()).toEqual({ message: { key: 'lists.undone' }, isFailure: false });
  expect(task.failure()).toBeNull();
});

it('shows a few steps a second, and always the last', () => {
  vi.useFakeTimers();
  const task = new Task();
  const onProgress = task.showProgress('lists.adding');
  const shown = [0.1, 0.2, 0.3, 0.4, 1].map((fraction) => {
    onProgress(fraction);
    vi.advanceTimersByTime(100);
    return task.progress().fraction;
  });
  vi.useRealTimers();
  expect(shown).toEqual([0.1, 0.1, 0.1, 0.4, 1]);
});
