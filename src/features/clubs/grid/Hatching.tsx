import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { Colors } from '@/constants/theme';

/** Fills its parent with diagonal stripes. */
export function Hatching(): ReactElement {
  const patternId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={16} height={16} patternUnits="userSpaceOnUse">
          <Path d="M-4 4L4-4M-4 20L20-4M12 20L20 12" stroke={Colors.border} strokeWidth={5} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
