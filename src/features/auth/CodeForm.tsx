import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode, isRefusal } from '@/api/errors';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import type { RequestState } from './CodeRequestError';
import { ResendButton } from './ResendButton';

export interface CodeFormProps {
  /** The formatted phone number or email address that the code went to. */
  recipient: string;
  verification: RequestState;
  onSubmit: (code: string) => void;
  requestCode: () => Promise<unknown>;
}

export function CodeForm({
  recipient,
  verification,
  onSubmit,
  requestCode,
}: CodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const isOnline = useIsOnline();
  const { error, isPending } = verification;

  function changeCode(nextCode: string): void {
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH && isOnline) onSubmit(nextCode);
  }

  return (
    <>
      <Column gap="xs" style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('auth.enterCode')}
        </Text>
        <Text color="textSecondary">{t('auth.codeSent', { recipient })}</Text>
      </Column>
      <CodeInput
        value={code}
        isInvalid={getErrorCode(error) === 'invalid_code'}
        onChange={changeCode}
      />
      <ErrorNotice error={error} />
      <Button
        label={t(error && !isRefusal(error) ? 'common.retry' : 'auth.verify')}
        requiresNetwork
        isDisabled={code.length < CODE_LENGTH || isRefusal(error)}
        isLoading={isPending}
        onPress={() => onSubmit(code)}
      />
      <ResendButton requestCode={requestCode} onSent={() => changeCode('')} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: Spacing.sm },
});
