export * from './folderTree';
export * from './htmlText';
export * from './linkUrl';
export * from './note';
export * from './noteBase';
export * from './sanitizeNoteHtml';
export * from './scriptText';
export * from './sharedText';
