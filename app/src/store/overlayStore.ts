import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface Action {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  /** When defined, the action is one of several exclusive choices. */
  isSelected?: boolean;
}

export interface ActionSheetOptions {
  title: string;
  subtitle?: string;
  actions: Action[];
}

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PromptOptions extends DialogOptions {
  fieldLabel: string;
  initialValue?: string;
  placeholder?: string;
  maxLength: number;
  /** Receives the trimmed text. If it rejects, the dialog stays open with the text and shows the error. */
  onSubmit(text: string): Promise<unknown>;
}

type Dialog =
  | ({ kind: 'confirmation'; resolve(isConfirmed: boolean): void } & DialogOptions)
  | ({ kind: 'prompt' } & PromptOptions);

interface OverlayState {
  dialog: (Dialog & { key: number }) | null;
  /** Kept after it closes, so that its content stays during the closing animation. */
  actionSheet: (ActionSheetOptions & { key: number }) | null;
  /** In the order of opening, so the last one is on top. */
  openSheetIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({
  dialog: null,
  actionSheet: null,
  openSheetIds: [],
}));

let nextKey = 0;

/** Resolves with true if the user confirms. A destructive dialog names the item and the consequence. */
export function confirmAction(options: DialogOptions): Promise<boolean> {
  return new Promise((resolve) => openDialog({ ...options, kind: 'confirmation', resolve }));
}

/** Asks for one line of text, such as a name. */
export function promptText(options: PromptOptions): void {
  openDialog({ ...options, kind: 'prompt' });
}

function openDialog(dialog: Dialog): void {
  closeDialog();
  useOverlayStore.setState({ dialog: { ...dialog, key: nextKey++ } });
}

export function closeDialog(isConfirmed = false): void {
  const { dialog } = useOverlayStore.getState();
  useOverlayStore.setState({ dialog: null });
  if (dialog?.kind === 'confirmation') dialog.resolve(isConfirmed);
}

export function showActionSheet(options: ActionSheetOptions): void {
  useOverlayStore.setState({ actionSheet: { ...options, key: nextKey++ } });
}

export function closeOverlays(): void {
  closeDialog();
  useOverlayStore.setState({ actionSheet: null });
}

/** Adds `sheetId` above the other open sheets. Returns a function that removes it. */
export function registerOpenSheet(sheetId: string): () => void {
  useOverlayStore.setState((state) => ({ openSheetIds: [...state.openSheetIds, sheetId] }));
  return () =>
    useOverlayStore.setState((state) => ({
      openSheetIds: state.openSheetIds.filter((id) => id !== sheetId),
    }));
}
