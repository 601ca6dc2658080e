import { convertHtmlToText, type NoteData } from '@primed/domain';
import { listChangedFields, type NoteContent } from '../../database/notesDraft';
import type { AppErrorCode } from '../appError';

export interface NoteSessionState {
  /** The note as the user sees it. */
  draft: NoteData;
  /** The content of `draft` when it was last loaded or saved. */
  baseline: NoteContent;
  /** False until a new note is first saved. */
  isCreated: boolean;
  /** True if the user has changed the body since it was loaded. */
  isBodyEdited: boolean;
  /** Increments when the body is replaced by a stored version, which the editor must then load. */
  bodyVersion: number;
  saveErrorCode: AppErrorCode | null;
  /** What another device did to the open note, or how that was resolved. */
  remoteChange: 'replaced' | 'copied' | 'deleted' | 'restored' | null;
}

export function createSessionState(note: NoteData, isCreated: boolean): NoteSessionState {
  return {
    draft: note,
    baseline: note,
    isCreated,
    isBodyEdited: false,
    bodyVersion: 0,
    saveErrorCode: null,
    remoteChange: null,
  };
}

export function isBlankNote({ title, html }: NoteContent): boolean {
  return title.trim() === '' && convertHtmlToText(html ?? '') === '';
}

export function hasUnsavedEdits({ draft, baseline, isCreated }: NoteSessionState): boolean {
  return isCreated ? listChangedFields(draft, baseline).length > 0 : !isBlankNote(draft);
}

/** Returns null if nothing is stored and nothing is waiting to be. */
export function getSaveStatus(state: NoteSessionState): 'saving' | 'saved' | 'failed' | null {
  if (state.saveErrorCode) return 'failed';
  if (hasUnsavedEdits(state)) return 'saving';
  return state.isCreated && state.remoteChange !== 'deleted' ? 'saved' : null;
}

/**
 * Applies `html` from an editor that had loaded `loadedHtml`. That is the baseline even if a newer body has
 * been adopted since, so a keystroke that was in transit causes a conflict copy instead of an overwrite.
 */
export function applyBodyEdit(
  state: NoteSessionState,
  html: string,
  loadedHtml: string | null,
): NoteSessionState {
  const baseline = state.isBodyEdited ? state.baseline : { ...state.baseline, html: loadedHtml };
  return { ...state, baseline, draft: { ...state.draft, html }, isBodyEdited: true };
}

/** Adopts `stored`, except for an unsaved title and a body that the user has edited. */
export function applyStoredNote(state: NoteSessionState, stored: NoteData): NoteSessionState {
  const { draft, baseline, isBodyEdited } = state;
  const isTitleEdited = draft.title !== baseline.title;
  function mergeContent(local: NoteContent): NoteData {
    return {
      ...stored,
      title: isTitleEdited ? local.title : stored.title,
      html: isBodyEdited ? local.html : stored.html,
    };
  }
  const mergedDraft = mergeContent(draft);
  return {
    ...state,
    draft: mergedDraft,
    baseline: mergeContent(baseline),
    bodyVersion: mergedDraft.html === draft.html ? state.bodyVersion : state.bodyVersion + 1,
    remoteChange: getRemoteChange(state, stored),
  };
}

function getRemoteChange(state: NoteSessionState, stored: NoteData): NoteSessionState['remoteChange'] {
  if (state.isBodyEdited && stored.html !== state.baseline.html) return 'replaced';
  const isResolution = state.remoteChange === 'copied' || state.remoteChange === 'restored';
  return isResolution ? state.remoteChange : null;
}
