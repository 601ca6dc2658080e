import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

interface ContinueButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ContinueButton({ isBusy, ...props }: ContinueButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button label={t(isBusy ? 'caseImport.checking' : 'common.continue')} isLoading={isBusy} {...props} />
  );
}
