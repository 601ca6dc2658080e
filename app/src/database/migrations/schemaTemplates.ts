// Released migrations call these functions, so their output must not change.

/**
 * Defines the table of one synced record type. `data` is the record's JSON, and `generatedColumns` copy the
 * fields that queries filter on. They precede the long columns, which SQLite then does not have to read.
 */
export function defineRecordTable(tableName: string, generatedColumns: string[]): string {
  return `CREATE TABLE ${tableName} (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    updated_at INTEGER NOT NULL,
    ${generatedColumns.map((column) => `${column} STORED,`).join('\n')}
    search_text TEXT NOT NULL,
    data TEXT NOT NULL
  );`;
}

/** Defines the FTS5 index `<tableName>_search` over `search_text`, whose rowid is the table's `row_id`. */
export function defineSearchIndex(tableName: string, prefixLengths: number[] = []): string {
  const indexName = `${tableName}_search`;
  const insertNewRow = `INSERT INTO ${indexName} (rowid, search_text) VALUES (new.row_id, new.search_text);`;
  const deleteOldRow = `INSERT INTO ${indexName} (${indexName}, rowid, search_text) VALUES ('delete', old.row_id, old.search_text);`;
  return `
    CREATE VIRTUAL TABLE ${indexName} USING fts5 (
      search_text, content = ${tableName}, content_rowid = row_id, tokenize = 'unicode61 remove_diacritics 2'
      ${prefixLengths.map((length) => `, prefix = ${length}`).join('')}
    );
    CREATE TRIGGER ${indexName}_insert AFTER INSERT ON ${tableName} BEGIN ${insertNewRow} END;
    CREATE TRIGGER ${indexName}_delete AFTER DELETE ON ${tableName} BEGIN ${deleteOldRow} END;
    CREATE TRIGGER ${indexName}_update AFTER UPDATE ON ${tableName} WHEN old.search_text <> new.search_text
      BEGIN ${deleteOldRow} ${insertNewRow} END;`;
}

/**
 * Defines triggers that keep `file_references` current for `tableName`. `urlsExpression` is the JSON of one
 * media URL, of an array of them, or null, in terms of the row `new`.
 */
export function defineFileReferences(tableName: string, urlsExpression: string): string {
  const insertReferences = `INSERT INTO file_references (owner_table, owner_id, url)
    SELECT DISTINCT '${tableName}', new.id, value FROM json_each(${urlsExpression}) WHERE value IS NOT NULL;`;
  const deleteReferences = `DELETE FROM file_references WHERE owner_id = old.id AND owner_table = '${tableName}';`;
  return `
    CREATE TRIGGER ${tableName}_files_insert AFTER INSERT ON ${tableName} BEGIN ${insertReferences} END;
    CREATE TRIGGER ${tableName}_files_delete AFTER DELETE ON ${tableName} BEGIN ${deleteReferences} END;
    CREATE TRIGGER ${tableName}_files_update AFTER UPDATE ON ${tableName}
      BEGIN ${deleteReferences} ${insertReferences} END;`;
}
