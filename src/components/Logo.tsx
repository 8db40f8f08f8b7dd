import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Colors } from '@/constants/theme';
import { t } from '@/i18n';

import { Row } from './Layout';
import { Text } from './Text';

export function Logo({
  size = 22,
  isInverse = false,
}: {
  size?: number;
  isInverse?: boolean;
}): ReactElement {
  return (
    <Row accessible role="heading" style={{ gap: size / 4 }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M56 44V4a40 40 0 0 1 40 40z" fill={Colors.accent} />
        <Path
          d="M47 47H7A40 40 0 0 1 47 7zM47 53v40A40 40 0 0 1 7 53zM53 53h40a40 40 0 0 1-40 40z"
          fill={isInverse ? Colors.textInverse : Colors.primary}
        />
      </Svg>
      <Text
        weight="bold"
        color={isInverse ? 'textInverse' : 'primaryDark'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.9, lineHeight: size * 1.25 }}
      >
        {t('common.appName')}
      </Text>
    </Row>
  );
}
