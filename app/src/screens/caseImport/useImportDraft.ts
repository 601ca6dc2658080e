import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../store/AuthContext';
import { confirmStep, type ImportDraft } from './importDraft';
import { readPickedFile, type FileError } from './readPickedFile';
import { waitForPaint } from './waitForPaint';

interface ImportDraftState {
  /** Null until a readable file is picked. */
  draft: ImportDraft | null;
  fileError: FileError | null;
  isBusy: boolean;
  setDraft(draft: ImportDraft | null): void;
  pickFile(): void;
  confirmDraft(draft: ImportDraft): void;
}

export function useImportDraft(): ImportDraftState {
  const { database } = useAccount();
  const { fileSystem } = useDevice();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [fileError, setFileError] = useState<FileError | null>(null);

  const pickMutation = useMutation({
    async mutationFn() {
      // No type filter: providers label CSV inconsistently, and a workbook is picked to get its instructions.
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset) return;
      const result = await readPickedFile(fileSystem, asset);
      setDraft(result.draft);
      setFileError(result.fileError);
    },
  });

  const confirmMutation = useMutation({
    async mutationFn(confirmedDraft: ImportDraft) {
      await waitForPaint();
      setDraft(await confirmStep(database, confirmedDraft));
    },
  });

  return {
    draft,
    fileError,
    isBusy: pickMutation.isPending || confirmMutation.isPending,
    setDraft,
    pickFile: pickMutation.mutate,
    confirmDraft: confirmMutation.mutate,
  };
}
