import { formatCaseFile } from '@primed/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toasts';
import { listCasesInRange } from '../database/cases';
import { useDevice } from '../device/DeviceContext';
import { toLocalDate } from '../localization/formatters';
import { useAccount } from '../store/AuthContext';

interface CaseExport {
  /** Opens the share sheet with every case as CSV. An empty logbook or a failure shows a toast. */
  exportCases(): void;
  isExporting: boolean;
}

export function useCaseExport(): CaseExport {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { sharing } = useDevice();

  async function shareCaseFile(): Promise<void> {
    const cases = await listCasesInRange(database);
    if (cases.length === 0) return showToast(t('report.csv.empty'), 'info');
    await sharing.shareFile({
      fileName: t('report.csv.fileName', { date: toLocalDate() }),
      mimeType: 'text/csv',
      content: formatCaseFile(cases.map(({ data }) => data)),
    });
  }

  const { mutate, isPending } = useMutation({ mutationFn: shareCaseFile });
  return {
    isExporting: isPending,
    exportCases() {
      if (!isPending) mutate();
    },
  };
}
