import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { DateRange } from '../../database/cases';
import { queueProfileUpdate } from '../../database/profile';
import { useDevice } from '../../device/DeviceContext';
import { useProfile } from '../../hooks/useProfile';
import { toLocalDate } from '../../localization/formatters';
import { createReport } from '../../services/report/createReport';
import { readReportContent } from '../../services/report/reportContent';
import { useAccount } from '../../store/AuthContext';
import type { ReportFormValues } from './reportForm';

/** Saves a changed name or credential to the profile, then shares the report of `range`. */
export function useReportSharing(range: DateRange): UseMutationResult<void, Error, ReportFormValues> {
  const { database } = useAccount();
  const { sharePdf } = useDevice();
  const profile = useProfile();
  return useMutation({
    async mutationFn({ displayName, credential, paperSize }) {
      const author = { displayName, credential: credential || null };
      if (author.displayName !== profile.displayName || author.credential !== profile.credential)
        await database.runTransaction((transaction) => queueProfileUpdate(transaction, author));
      const content = await readReportContent(database, range, toLocalDate());
      await sharePdf(createReport(content, paperSize));
    },
  });
}
