import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { openLocalDatabase } from '../database/localDatabase';
import { AppError } from '../services/appError';
import { openNodeConnection } from '../testing/nodeStorage';
import { createSyncScheduler, MIN_RETRY_DELAY_MS, WRITE_DEBOUNCE_MS } from './syncScheduler';

const NETWORK_ERROR = new AppError('network_failed', 'No response');

const buildTask = () => ({
  queueTables: ['sync_metadata'],
  countPendingChanges: vi.fn(async () => 1),
  run: vi.fn(),
});

async function startScheduler() {
  const database = await openLocalDatabase(openNodeConnection(':memory:'));
  const [task, otherTask] = [buildTask(), buildTask()];
  const abortController = new AbortController();
  return {
    ...createSyncScheduler({ database }, [task, otherTask], abortController.signal),
    task,
    otherTask,
    abortController,
    writeRow: () =>
      database.runTransaction((transaction) =>
        transaction.runStatement('UPDATE sync_metadata SET cursor = 1'),
      ),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('createSyncScheduler', () => {
  it('runs a task once after a burst of writes', async () => {
    const { task, writeRow } = await startScheduler();

    await writeRow();
    await writeRow();
    await vi.runAllTimersAsync();

    expect(task.run).toHaveBeenCalledOnce();
  });

  it('does not run a task after a write that leaves nothing pending', async () => {
    const { task, writeRow } = await startScheduler();
    task.countPendingChanges.mockResolvedValue(0);

    await writeRow();
    await vi.runAllTimersAsync();

    expect(task.run).not.toHaveBeenCalled();
  });

  it('doubles the delay after each failure', async () => {
    const { task, syncNow } = await startScheduler();
    task.run.mockRejectedValue(NETWORK_ERROR);

    await syncNow();
    await vi.advanceTimersByTimeAsync((1 + 2 + 4) * MIN_RETRY_DELAY_MS);

    expect(task.run).toHaveBeenCalledTimes(4);
  });

  it('reports the error code of a failed task', async () => {
    const { task, syncNow, activity } = await startScheduler();
    task.run.mockRejectedValue(NETWORK_ERROR);

    await syncNow();

    expect(activity.getState().errorCode).toBe('network_failed');
  });

  it('clears the error code after a successful retry', async () => {
    const { task, syncNow, activity } = await startScheduler();
    task.run.mockRejectedValueOnce(NETWORK_ERROR);

    await syncNow();
    await vi.runAllTimersAsync();

    expect(activity.getState().errorCode).toBeNull();
  });

  it('keeps running a task while another one hangs', async () => {
    const { task, otherTask, writeRow, syncNow } = await startScheduler();
    otherTask.run.mockReturnValue(new Promise(() => {}));
    void syncNow();
    await vi.advanceTimersByTimeAsync(0);

    await writeRow();
    await vi.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS);

    expect([task.run.mock.calls.length, otherTask.run.mock.calls.length]).toEqual([2, 1]);
  });

  it('runs nothing after the signal aborts', async () => {
    const { task, writeRow, abortController } = await startScheduler();
    await writeRow();

    abortController.abort();
    await vi.runAllTimersAsync();

    expect(task.run).not.toHaveBeenCalled();
  });
});
