import { useStore } from 'zustand';
import { useAccount } from '../../store/AuthContext';

/** Returns the uploaded fraction of the file at `url` from 0 to 1, or undefined unless it is uploading. */
export function useUploadProgress(url: string | null | undefined): number | undefined {
  return useStore(useAccount().files.uploadProgress, (fractions) => (url ? fractions[url] : undefined));
}
