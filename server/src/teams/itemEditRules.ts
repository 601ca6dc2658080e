import {
  supportsReviewDueDate,
  type SharedItem,
  type SharedItemKind,
  type SharedItemUpdate,
} from '@primed/domain';
import { MINUTE_MS, type Clock } from '../clock';
import { ApiError } from '../errors';
import { hashSecret } from '../secrets';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Throws a 400 ApiError if `update` has a field that an item of `kind` cannot have. */
export function assertValidForKind(update: SharedItemUpdate, kind: SharedItemKind): void {
  if (update.kind && update.kind !== kind) {
    throw new ApiError(400, 'invalid_request', `kind cannot change from ${kind} to ${update.kind}`);
  }
  if (update.items?.length && kind !== 'checklist') {
    throw new ApiError(400, 'invalid_request', `items is not allowed for kind ${kind}`);
  }
  if (update.reviewDueDate && !supportsReviewDueDate(kind)) {
    throw new ApiError(400, 'invalid_request', `reviewDueDate is not allowed for kind ${kind}`);
  }
}

/** Throws a 409 ApiError unless `updatedAt` is absent or later than that of `storedItem`. */
export function assertNotStale(updatedAt: string | undefined, storedItem: SharedItem): void {
  if (updatedAt && Date.parse(updatedAt) <= Date.parse(storedItem.updatedAt)) {
    throw new ApiError(
      409,
      'stale_edit',
      `updatedAt ${updatedAt} is not later than the stored ${storedItem.updatedAt}`,
    );
  }
}

/**
 * Returns the `updatedAt` to store. The server's time replaces a `requestedAt` that is absent, or so far in
 * the future that later edits would lose to it. The replacement is always later than `previousUpdatedAt`.
 */
export function resolveUpdatedAt(clock: Clock, requestedAt?: string, previousUpdatedAt?: string): string {
  const nowMs = clock.getTime();
  if (requestedAt && Date.parse(requestedAt) <= nowMs + MAX_CLOCK_SKEW_MS) {
    return new Date(requestedAt).toISOString();
  }
  const minimumMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}

/** Returns equal hashes for a request and its retry, whether each is a create or an update. */
export function hashRequest(update: SharedItemUpdate): string {
  const { title, body, items, fileUrl, fileName, reviewDueDate, updatedAt } = update;
  return hashSecret(JSON.stringify([title, body, items, fileUrl, fileName, reviewDueDate, updatedAt]));
}
