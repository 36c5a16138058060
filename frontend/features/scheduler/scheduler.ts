import type { Clock } from '../../services/clock';

/** Compares `nowMs` with its own deadlines. It can be called again before its previous promise settles. */
type ScheduledTask = (nowMs: number) => void | Promise<void>;

/** Replaces JS timers for background work, because Android freezes them while the screen is off. */
export interface Scheduler {
  addTask(task: ScheduledTask): void;
  /** Runs on each clock tick, location event, and connectivity or foreground change. Never rejects. */
  runScheduledTasks(): Promise<void>;
}

export function createScheduler(clock: Clock): Scheduler {
  const tasks: ScheduledTask[] = [];

  async function runTask(task: ScheduledTask, nowMs: number): Promise<void> {
    try {
      await task(nowMs);
    } catch (error) {
      console.error(`scheduled task ${task.name} failed`, error);
    }
  }

  return {
    addTask(task) {
      tasks.push(task);
    },
    async runScheduledTasks() {
      const nowMs = clock.getNowMs();
      await Promise.all(tasks.map((task) => runTask(task, nowMs)));
    },
  };
}
