import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton, Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

interface ContactDetailLayoutProps {
  kind: 'phone' | 'email';
  title: string;
  /** The formatted number or address that the account already has. */
  verifiedValue?: string | null;
  /** The first step. It stays mounted during the second, so going back keeps what was typed. */
  children: ReactNode;
  /** The second step, once a code has been sent. */
  codeForm: ReactElement | null;
  onLeaveCodeForm: () => void;
}

/** The two steps of verifying a phone number or an email address. */
export function ContactDetailLayout({
  kind,
  title,
  verifiedValue,
  children,
  codeForm,
  onLeaveCodeForm,
}: ContactDetailLayoutProps): ReactElement {
  const backButton = <BackButton onPress={codeForm ? onLeaveCodeForm : undefined} />;
  return (
    <Screen header={<Header title={title} start={backButton} />}>
      <ScrollContent>
        <Column gap="md" style={codeForm && styles.hidden}>
          {verifiedValue ? (
            <Notice
              tone="success"
              icon="checkmark-circle"
              title={verifiedValue}
              message={t('settings.verified')}
            />
          ) : null}
          <Text role="heading" variant="title">
            {t(`settings.${kind}.${verifiedValue ? 'changeTitle' : 'addTitle'}`)}
          </Text>
          <Text color="textSecondary">{t(`settings.${kind}.message`)}</Text>
          {children}
        </Column>
        {codeForm}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
