import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { SECOND_MS } from '@/utils/time';

import { CodeRequestError } from './CodeRequestError';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  requestCode: () => Promise<unknown>;
  onSent: () => void;
}

export function ResendButton({ requestCode, onSent }: ResendButtonProps): ReactElement {
  const now = useServerTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const request = useMutation({
    mutationFn: requestCode,
    meta: { invalidatedTags: [] },
    onSuccess() {
      setSentAt(now);
      showToast(t('auth.codeResent'));
      onSent();
    },
  });
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;
  const countdown = `0:${String(remainingSeconds).padStart(2, '0')}`;
  return (
    <>
      <CodeRequestError error={request.error} />
      <Button
        variant="secondary"
        label={isWaiting ? t('auth.resendIn', { countdown }) : t('auth.resend')}
        requiresNetwork
        isDisabled={isWaiting}
        isLoading={request.isPending}
        onPress={() => request.mutate()}
        style={isWaiting && styles.countdown}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { backgroundColor: 'transparent' },
});
