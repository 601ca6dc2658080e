import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useDevice } from '../../device/DeviceContext';
import {
  createDictationStore,
  type DictationState,
  type DictationTarget,
} from '../../services/voice/dictationStore';
import { useOnLeave, type LeaveReason } from './useOnLeave';
import { useWakeLock } from './useWakeLock';

export interface Dictation {
  isListening: boolean;
  interimLength: number;
  /** Stops at once, and `onChangeText` is not called again. Call it before sending. */
  cancelDictation(): void;
  store: StoreApi<DictationState>;
}

/**
 * Appends a live on-device transcript to `text` through `onChangeText`, up to `maxLength`. Pass the result to
 * DictationButton and DictationStatus. Recording stops on blur, in the background and when `text` is edited.
 */
export function useDictation(target: DictationTarget): Dictation {
  const { speechRecognizer } = useDevice();
  const targetRef = useRef(target);
  const [store] = useState(() => createDictationStore(speechRecognizer, () => targetRef.current));
  const isListening = useStore(store, (state) => state.status === 'listening');
  const interimLength = useStore(store, (state) => state.interimLength);
  const { cancelDictation, handleTextChange } = store.getState();

  const handleLeave = useCallback(
    (reason: LeaveReason) => {
      // Android reports its permission prompt as a move to the background.
      const isPermissionPrompt = reason === 'background' && store.getState().status === 'starting';
      if (!isPermissionPrompt) cancelDictation();
    },
    [store, cancelDictation],
  );

  useEffect(() => {
    targetRef.current = target;
  });
  useEffect(() => handleTextChange(target.text), [handleTextChange, target.text]);
  useOnLeave(handleLeave);
  useWakeLock(isListening);

  return { isListening, interimLength, cancelDictation, store };
}
