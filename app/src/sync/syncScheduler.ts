import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode, type AppErrorCode } from '../services/appError';
import { createTaskQueue } from '../services/taskQueue';
import type { SyncContext, SyncTask } from './syncTask';

export const WRITE_DEBOUNCE_MS = 800;
export const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncActivity {
  isSyncing: boolean;
  /** The error of a task whose last run failed. */
  errorCode: AppErrorCode | null;
  /** The completed fraction of a pull of several pages. */
  progress: number | null;
}

export interface SyncScheduler {
  activity: StoreApi<SyncActivity>;
  /** Resolves when every foreground task has completed a run that started after this call. Failures go to `activity`. */
  syncNow(): Promise<void>;
}

const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, errorCode: null, progress: null };

/** Runs each of `tasks` after a write and after a failure, until `signal` aborts. */
export function createSyncScheduler(
  context: SyncContext,
  tasks: SyncTask[],
  signal: AbortSignal,
): SyncScheduler {
  const schedulers = tasks.map((task) => createTaskScheduler(context, task, signal));
  const activity = createStore(() => IDLE_ACTIVITY);

  function mergeActivities(): void {
    const activities = schedulers.map((scheduler) => scheduler.activity.getState());
    activity.setState({
      isSyncing: activities.some(({ isSyncing }) => isSyncing),
      errorCode: activities.find(({ errorCode }) => errorCode !== null)?.errorCode ?? null,
      progress: activities.find(({ progress }) => progress !== null)?.progress ?? null,
    });
  }
  for (const scheduler of schedulers) scheduler.activity.subscribe(mergeActivities);

  return {
    activity,
    async syncNow() {
      const runs = schedulers.map((scheduler) => scheduler.syncNow());
      await Promise.all(runs.filter((_run, index) => !tasks[index]?.isBackground));
    },
  };
}

function createTaskScheduler(context: SyncContext, task: SyncTask, signal: AbortSignal): SyncScheduler {
  const activity = createStore(() => IDLE_ACTIVITY);
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(callback, delayMs);
  }

  async function runTask(): Promise<void> {
    queuedRun = undefined;
    clearTimeout(timer);
    if (signal.aborted) return;
    activity.setState({ isSyncing: true });
    try {
      await task.run(context, (progress) => activity.setState({ progress }));
      retryDelayMs = MIN_RETRY_DELAY_MS;
      activity.setState(IDLE_ACTIVITY);
    } catch (error) {
      setTimer(syncNow, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      activity.setState({ ...IDLE_ACTIVITY, errorCode: getErrorCode(error) });
    }
  }

  /** All calls during one run share the single run that follows it. */
  function syncNow(): Promise<void> {
    queuedRun ??= enqueueTask(runTask);
    return queuedRun;
  }

  /** A run's own writes also lead here, so another run starts only for pending changes or a due retry. */
  async function syncIfNeeded(): Promise<void> {
    const isUpToDate = await task.countPendingChanges(context.database).then(
      (count) => count === 0,
      () => false,
    );
    if (!isUpToDate || activity.getState().errorCode) await syncNow();
  }

  context.database.addChangeListener((tableNames) => {
    if (tableNames.some((tableName) => task.queueTables.includes(tableName)))
      setTimer(syncIfNeeded, WRITE_DEBOUNCE_MS);
  });
  signal.addEventListener('abort', () => clearTimeout(timer));
  return { activity, syncNow };
}
