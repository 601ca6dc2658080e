import { defineFileReferences, defineRecordTable, defineSearchIndex } from './schemaTemplates';

export const CHATS_MIGRATION = `
  ${defineRecordTable('chats', [])}
  CREATE INDEX chats_updated_at ON chats (updated_at);
  ${defineSearchIndex('chats')}

  ${defineRecordTable('messages', [
    "chat_id TEXT AS (data ->> 'chatId')",
    "created_at TEXT AS (data ->> 'createdAt')",
    "status TEXT AS (data ->> 'status')",
  ])}
  CREATE INDEX messages_chat_id ON messages (chat_id, created_at);
  CREATE INDEX messages_incomplete ON messages (status) WHERE status IN ('sending', 'streaming');
  ${defineSearchIndex('messages', [1, 2, 3])}
  ${defineFileReferences('messages', "new.data -> 'imageUrls'")}

  -- The content so far of an answer in progress. Kept apart so that saving it reindexes and refetches nothing.
  CREATE TABLE partial_answers (
    message_id TEXT PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    sources TEXT NOT NULL
  );

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY CHECK (id = 'question'),
    data TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  );
  ${defineFileReferences('drafts', "new.data -> 'imageUrls'")}
`;
