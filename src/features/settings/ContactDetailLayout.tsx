import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton, Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

interface ContactDetailLayoutProps {
  title: string;
  /** The first step. It stays mounted during the second, so going back keeps what was typed. */
  children: ReactNode;
  /** The second step, once a code has been sent. */
  codeForm: ReactElement | null;
  onLeaveCodeForm: () => void;
}

/** The two steps of verifying a phone number or an email address. */
export function ContactDetailLayout({
  title,
  children,
  codeForm,
  onLeaveCodeForm,
}: ContactDetailLayoutProps): ReactElement {
  const backButton = <BackButton onPress={codeForm ? onLeaveCodeForm : undefined} />;
  return (
    <Screen header={<Header title={title} start={backButton} />}>
      <ScrollContent>
        <Column gap="md" style={codeForm && styles.hidden}>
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
