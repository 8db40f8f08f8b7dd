import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, MIN_TOUCH_TARGET, Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface BackButtonProps {
  /** Shows a cross, for a task that the user abandons. */
  isClose?: boolean;
  isFloating?: boolean;
  onPress?: () => void;
}

export function BackButton({
  isClose,
  isFloating,
  onPress = navigateBack,
}: BackButtonProps): ReactElement {
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-back'}
      label={t(isClose ? 'common.close' : 'common.back')}
      isFloating={isFloating}
      onPress={onPress}
    />
  );
}

interface HeaderProps {
  title: string | ReactElement;
  /** Defaults to the back button. Pass null for none. */
  start?: ReactNode;
  end?: ReactNode;
}

export function Header({ title, start = <BackButton />, end }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.action}>{start}</View>
      <Column isFlexible align="center">
        {typeof title === 'string' ? (
          <Text role="heading" variant="subheading" color="primaryDark" isCompact>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      <View style={styles.action}>{end}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: Spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: Colors.border,
  },
  action: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
