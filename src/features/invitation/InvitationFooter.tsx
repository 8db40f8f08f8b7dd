import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Invitation } from '@/api/generated';
import {
  acceptInvitationMutation,
  declineInvitationMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ConfirmationButtons } from '@/components/ConfirmationButtons';
import { FooterBar } from '@/components/FooterBar';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { continueToPayment } from '@/features/bookings/routes';
import { findOwnShare } from '@/features/bookings/shares';
import { isUpcoming } from '@/features/bookings/status';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { formatMoney } from '@/utils/money';
import { navigateBack, openTab } from '@/utils/navigation';

interface InvitationFooterProps {
  invitation: Invitation;
  token: string;
}

function DeclineSheet({ token, onClose }: { token: string; onClose: () => void }): ReactElement {
  const { mutate, error, isPending } = useMutation({
    ...declineInvitationMutation(),
    onSuccess() {
      onClose();
      showToast(t('invitation.declined'));
      router.dismissTo('/');
    },
  });
  const footer = (
    <ConfirmationButtons
      confirmLabel={t('invitation.confirmDecline')}
      cancelLabel={t('invitation.keepInvitation')}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate({ path: { token } })}
      onCancel={onClose}
    />
  );
  return (
    <Sheet title={t('invitation.declineTitle')} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{t('invitation.declineMessage')}</Text>
    </Sheet>
  );
}

function AnswerFooter({ invitation, token }: InvitationFooterProps): ReactElement {
  const userId = useUserId();
  const [isDeclining, setIsDeclining] = useState(false);
  const { mutate, error, isPending } = useMutation(acceptInvitationMutation());
  const share = invitation.booking.shares.find(({ id }) => id === invitation.shareId);
  // The booking's link reserves no seat, so there is none to give up.
  const isReserved = share?.seatState === 'invited';
  const canDecline = isUpcoming(invitation.booking, useServerTime());
  return (
    <FooterBar>
      <ErrorNotice error={error} />
      <Button
        label={
          share?.dueAgorot
            ? t('invitation.acceptAndPay', { amount: formatMoney(share.dueAgorot) })
            : t('invitation.accept')
        }
        requiresNetwork
        isLoading={isPending}
        onPress={() =>
          mutate(
            { path: { token } },
            { onSuccess: (booking) => continueToPayment(booking, userId) },
          )
        }
      />
      {canDecline && (
        <Button
          variant="plain"
          isSmall
          label={t('invitation.decline')}
          requiresNetwork={isReserved}
          isDisabled={isPending}
          onPress={isReserved ? () => setIsDeclining(true) : navigateBack}
        />
      )}
      {isDeclining && <DeclineSheet token={token} onClose={() => setIsDeclining(false)} />}
    </FooterBar>
  );
}

export function InvitationFooter({ invitation, token }: InvitationFooterProps): ReactElement {
  const userId = useUserId();
  const { status, booking } = invitation;
  if (status === 'available') return <AnswerFooter invitation={invitation} token={token} />;
  return (
    <FooterBar>
      {findOwnShare(booking, userId) ? (
        <Button
          label={t('invitation.viewGame')}
          onPress={() => router.dismissTo(`/bookings/${booking.id}`)}
        />
      ) : (
        <Button label={t('invitation.findGame')} onPress={() => openTab('/play')} />
      )}
    </FooterBar>
  );
}
