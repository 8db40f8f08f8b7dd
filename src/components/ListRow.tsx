import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, Spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron if the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const titleColor = isDestructive ? 'error' : 'text';
  const content = (
    <>
      {leading}
      {icon &&
        (isDestructive ? (
          <IconTile icon={icon} color="error" fill="errorFill" />
        ) : (
          <IconTile icon={icon} />
        ))}
      <Column isFlexible>
        <Text variant="label" color={isDisabled ? 'textMuted' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  const mark = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'textMuted'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={mark} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
