import { expect, it, vi } from 'vitest';
import { createScheduler } from './scheduler';

it('runs the other tasks when one throws', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const scheduler = createScheduler({ getNowMs: () => 5000 });
  const task = vi.fn();
  scheduler.addTask(() => {
    throw new Error('task failed');
  });
  scheduler.addTask(task);

  await scheduler.runScheduledTasks();

  expect(task).toHaveBeenCalledWith(5000);
});

it('starts a task while an earlier one is pending', () => {
  const scheduler = createScheduler({ getNowMs: () => 5000 });
  const task = vi.fn();
  scheduler.addTask(() => new Promise(() => {}));
  scheduler.addTask(task);

  scheduler.runScheduledTasks();

  expect(task).toHaveBeenCalledOnce();
});
