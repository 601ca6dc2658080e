import {
  sharedItemSchema,
  sharedItemVersionSummarySchema,
  type SharedItem,
  type SharedItemVersionSummary,
} from '@primed/domain';
import type { ApiClient } from '../apiClient';

export interface ItemReference {
  teamId: string;
  itemId: string;
}

export interface VersionReference extends ItemReference {
  version: number;
}

export function fetchVersions(api: ApiClient, item: ItemReference): Promise<SharedItemVersionSummary[]> {
  return api.sendRequest(sharedItemVersionSummarySchema.array(), { url: getVersionsPath(item) });
}

/** Fetches a version and the one before it, which is null for version 1. */
export async function fetchVersionPair(
  api: ApiClient,
  reference: VersionReference,
): Promise<{ item: SharedItem; previousItem: SharedItem | null }> {
  const [item, previousItem] = await Promise.all([
    fetchVersion(api, reference),
    reference.version > 1 ? fetchVersion(api, { ...reference, version: reference.version - 1 }) : null,
  ]);
  return { item, previousItem };
}

/** Saves the content of `version` as a new version. */
export function restoreVersion(api: ApiClient, { version, ...item }: VersionReference): Promise<SharedItem> {
  const url = `${getVersionsPath(item)}/${version}/restore`;
  return api.sendRequest(sharedItemSchema, { method: 'POST', url });
}

function fetchVersion(api: ApiClient, { version, ...item }: VersionReference): Promise<SharedItem> {
  return api.sendRequest(sharedItemSchema, { url: `${getVersionsPath(item)}/${version}` });
}

function getVersionsPath({ teamId, itemId }: ItemReference): string {
  return `/teams/${teamId}/items/${itemId}/versions`;
}
