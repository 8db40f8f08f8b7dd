import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface ConfirmationButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isPending: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The footer of a sheet that asks before a destructive request. */
export function ConfirmationButtons({
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isPending,
  error,
  onConfirm,
  onCancel,
}: ConfirmationButtonsProps): ReactElement {
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        requiresNetwork
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button variant="plain" label={cancelLabel} onPress={onCancel} />
    </>
  );
}
