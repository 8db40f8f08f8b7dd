import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { Colors, FontSize, Radius, Spacing } from '@/constants/theme';
import { isRtl, t } from '@/i18n';

export const CODE_LENGTH = 6;

/** Keeps the digits of typed or pasted text. Digits that follow a complete code start a new one. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isAppended = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isAppended ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the six cells, so that paste and SMS autofill work. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={[styles.cells, { flexDirection: isRtl() ? 'row-reverse' : 'row' }]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" isCentered isCompact>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { gap: Spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: Colors.border,
    borderRadius: Radius.sm,
    backgroundColor: Colors.inputFill,
  },
  active: { borderColor: Colors.primary, backgroundColor: Colors.background },
  invalid: { borderColor: Colors.error, backgroundColor: Colors.errorFill },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: FontSize.md },
});
