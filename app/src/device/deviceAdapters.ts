import type { ComponentType } from 'react';
import type { PdfViewAdapter } from './pdfView';
import type { PrintAdapter } from './print';
import type { RichTextAdapter } from './richText';
import type { FileSystem, KeyValueStorage, Sqlite } from './storage';
import type { VoiceAdapters } from './voice';

export interface SharedFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/pdf' | 'image/jpeg' | 'image/png';
  content: string | Uint8Array;
}

/** Both methods open the share sheet, and also resolve when the user cancels it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Resolves with the redirect URL, or with null if the browser closed without reporting one. */
  openPage(url: string): Promise<string | null>;
}

/** Dates are local `YYYY-MM-DD`. The picker is shown while it is mounted. */
export interface DatePickerProps {
  title: string;
  date: string;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
  onClose(): void;
}

/** The parts of the phone that the entry point hands to `App`. */
export interface DeviceAdapters extends PdfViewAdapter, PrintAdapter, RichTextAdapter, VoiceAdapters {
  sqlite: Sqlite;
  secureStorage: KeyValueStorage;
  fileSystem: FileSystem;
  sharing: Sharing;
  signInBrowser: SignInBrowser;
  requestCameraPermission(): Promise<{ granted: boolean }>;
  openSettings(): Promise<void>;
  /** Themes the system's own views, such as pickers and the share sheet. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  DatePicker: ComponentType<DatePickerProps>;
}
