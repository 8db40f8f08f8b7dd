import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getFontFamily } from '@/constants/fonts';
import { Colors, FontSize, MIN_TOUCH_TARGET, Radius, Spacing } from '@/constants/theme';
import { isRtl } from '@/i18n';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, for a search box or a message composer. */
  isLabelHidden?: boolean;
  /** For phone numbers, codes and email addresses, which stay left to right in Hebrew. */
  isLtr?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isLtr = false,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={Colors.textMuted}
          cursorColor={Colors.primary}
          style={[
            styles.input,
            {
              fontFamily: getFontFamily('regular', isRtl()),
              // Unlike Text, a TextInput does not mirror its alignment.
              textAlign: isRtl() ? 'right' : 'left',
              writingDirection: isLtr ? 'ltr' : undefined,
            },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </Row>
      {error ? (
        <Text role="alert" variant="detail" color="error">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: Spacing.md,
    borderWidth: 1.5,
    borderColor: Colors.inputFill,
    borderRadius: Radius.md,
    backgroundColor: Colors.inputFill,
  },
  focused: { borderColor: Colors.primary },
  invalid: { borderColor: Colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: Spacing.md,
    fontSize: FontSize.md,
    color: Colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
