import { createRecordDataSchemas } from '@primed/domain';
import { buildRecord } from '@primed/server/testing/fixtures';

const schemas = createRecordDataSchemas(() => '2999-01-01');
const CHAT_ID = '00000000-0000-4000-8000-000000000001';

/** Builds the complete `data` of a record of `type`. `overrides` are not validated. */
export function buildData(type, overrides = {}) {
  return { ...schemas[type].parse(buildRecord(type, { data: { chatId: CHAT_ID } }).data), ...overrides };
}
