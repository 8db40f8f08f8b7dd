import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type FontWeight, getFontFamily } from '@/constants/fonts';
import { type ColorName, Colors, FontSize, MAX_LABEL_FONT_SCALE } from '@/constants/theme';
import { isRtl } from '@/i18n';
import { useServices } from '@/services/context';
import { containsHebrew, isIsolatedName } from '@/utils/text';

const VARIANTS = {
  display: { fontSize: FontSize.xxxl, lineHeight: 38, weight: 'bold' },
  title: { fontSize: FontSize.xxl, lineHeight: 31, weight: 'bold' },
  heading: { fontSize: FontSize.lg, lineHeight: 24, weight: 'bold' },
  subheading: { fontSize: FontSize.md, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: FontSize.md, lineHeight: 23, weight: 'regular' },
  label: { fontSize: FontSize.sm, lineHeight: 20, weight: 'semibold' },
  detail: { fontSize: FontSize.sm, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: FontSize.xs, lineHeight: 17, weight: 'regular' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** One line with a capped font scale, for headers, tabs, tiles and grid cells. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight = VARIANTS[variant].weight,
  isCentered = false,
  isCompact = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { localization } = useServices();
  const { fontSize, lineHeight } = VARIANTS[variant];
  const text = typeof props.children === 'string' ? props.children : '';
  const hasHebrew = containsHebrew(text);
  // A name alone takes its script's direction, so that truncation removes its end.
  const isTextRtl = isIsolatedName(text) ? hasHebrew : isRtl();
  return (
    <NativeText
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? MAX_LABEL_FONT_SCALE : undefined}
      style={[
        {
          fontSize,
          lineHeight,
          color: Colors[color],
          fontFamily: getFontFamily(weight, isRtl() || hasHebrew),
          textAlign: isCentered ? 'center' : localization.startTextAlign,
          writingDirection: isTextRtl ? 'rtl' : 'ltr',
          flexShrink: 1,
        },
        style,
      ]}
      {...props}
    />
  );
}
