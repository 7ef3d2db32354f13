import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../../assets/mark';
import { colors, size } from '../../config/theme';

export function Logo(): ReactElement {
  return (
    <Svg aria-hidden width={size.logo} height={size.logo} viewBox={MARK.viewBox}>
      {MARK.paths.map(path => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
