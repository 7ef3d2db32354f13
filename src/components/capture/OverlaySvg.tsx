import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { VIEW_BOX } from './headPaths';

interface OverlaySvgProps {
  children: ReactNode;
}

/** Fills its 3:4 parent. `children` use `VIEW_BOX` coordinates. */
export function OverlaySvg({ children }: OverlaySvgProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
