import { defineFileReferences, defineRecordTable, defineSearchIndex } from './schemaTemplates';

export const CHATS_MIGRATION = `
  ${defineRecordTable('chats', [])}
  CREATE INDEX chats_updated_at ON chats (updated_at);
  ${defineSearchIndex('chats')}

  ${defineRecordTable('messages', ["chat_id TEXT AS (data ->> 'chatId')", "created_at TEXT AS (data ->> 'createdAt')"])}
  CREATE INDEX messages_chat_id ON messages (chat_id, created_at);
  ${defineSearchIndex('messages', [1, 2, 3])}
  ${defineFileReferences('messages', "new.data -> 'imageUrls'")}
`;
