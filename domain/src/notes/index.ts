export * from './folderTree';
export * from './htmlText';
export * from './linkUrl';
export * from './note';
export * from './sanitizeNoteHtml';
export * from './scriptText';
