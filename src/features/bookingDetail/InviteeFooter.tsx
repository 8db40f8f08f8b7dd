import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  acceptInvitationMutation,
  declineInvitationMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { formatMoney } from '@/utils/money';
import { navigateBack } from '@/utils/navigation';

interface InviteeFooterProps {
  bookingId: string;
  token: string;
  dueAgorot: number;
}

export function InviteeFooter({ bookingId, token, dueAgorot }: InviteeFooterProps): ReactElement {
  const [isDeclining, setIsDeclining] = useState(false);
  const acceptance = useMutation({
    ...acceptInvitationMutation(),
    onSuccess: () => router.push(`/bookings/${bookingId}/pay`),
  });
  const refusal = useMutation({
    ...declineInvitationMutation(),
    onSuccess: () => {
      setIsDeclining(false);
      showToast(t('bookingDetail.invitation.declined'));
      navigateBack();
    },
  });
  return (
    <FooterBar>
      <ErrorNotice error={acceptance.error} />
      <Button
        label={t('bookingDetail.invitation.accept', { amount: formatMoney(dueAgorot) })}
        requiresNetwork
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate({ path: { token } })}
      />
      <Button
        variant="plain"
        isSmall
        label={t('bookingDetail.invitation.decline')}
        requiresNetwork
        onPress={() => setIsDeclining(true)}
      />
      {isDeclining && (
        <Sheet
          title={t('bookingDetail.invitation.declineTitle')}
          onClose={() => setIsDeclining(false)}
        >
          <Text variant="detail" color="textMuted">
            {t('bookingDetail.invitation.declineMessage')}
          </Text>
          <ErrorNotice error={refusal.error} />
          <Button
            variant="destructive"
            label={t('bookingDetail.invitation.decline')}
            requiresNetwork
            isLoading={refusal.isPending}
            onPress={() => refusal.mutate({ path: { token } })}
          />
        </Sheet>
      )}
    </FooterBar>
  );
}
