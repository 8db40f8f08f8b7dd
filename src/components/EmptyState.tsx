import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} size={76} />
      <Column gap="xs">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text variant="detail" color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: Spacing.xxl },
  actions: { minWidth: 200, maxWidth: '100%' },
});
