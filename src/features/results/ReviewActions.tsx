import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Result } from '@/api/generated';
import {
  confirmResultMutation,
  disputeResultMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ConfirmationButtons } from '@/components/ConfirmationButtons';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { showErrorToast, showToast } from '@/stores/toast';

import { formatActorName } from './teams';

function DisputeSheet({ result, onClose }: { result: Result; onClose: () => void }): ReactElement {
  const dispute = useMutation({
    ...disputeResultMutation(),
    onSuccess: () => showToast(t('results.disputed')),
    onError: showErrorToast,
    onSettled: onClose,
  });
  const footer = (
    <ConfirmationButtons
      confirmLabel={t('results.confirmDispute')}
      isPending={dispute.isPending}
      onConfirm={() => dispute.mutate({ path: { id: result.id } })}
      onCancel={onClose}
    />
  );
  return (
    <Sheet title={t('results.disputeTitle')} onClose={onClose} footer={footer}>
      <Text color="textSecondary">
        {result.matchId
          ? t('results.disputeMatchMessage')
          : t('results.disputeMessage', { name: formatActorName(result, result.submittedBy) })}
      </Text>
    </Sheet>
  );
}

interface ReviewActionsProps {
  result: Result;
  isSmall?: boolean;
}

/** Errors are toasts, because a refusal refreshes the result, which can unmount this component. */
export function ReviewActions({ result, isSmall }: ReviewActionsProps): ReactElement {
  const [isDisputing, setIsDisputing] = useState(false);
  const confirm = useMutation({
    ...confirmResultMutation(),
    onSuccess: () => showToast(t('results.confirmed')),
    onError: showErrorToast,
  });
  const isConfirming = confirm.isPending || confirm.isSuccess;
  return (
    <>
      <Row>
        <Button
          variant="secondary"
          label={t('results.dispute')}
          isSmall={isSmall}
          requiresNetwork
          isDisabled={isConfirming}
          onPress={() => setIsDisputing(true)}
        />
        <Button
          label={t('results.confirm')}
          isSmall={isSmall}
          requiresNetwork
          isLoading={confirm.isPending}
          isDisabled={confirm.isSuccess}
          onPress={() => confirm.mutate({ path: { id: result.id } })}
          style={styles.confirm}
        />
      </Row>
      {isDisputing && <DisputeSheet result={result} onClose={() => setIsDisputing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  confirm: { flex: 1 },
});
