import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { captureTheme } from '../../config/captureTheme';
import { colors } from '../../config/theme';
import { HEAD_REGION, VIEW_BOX } from './headPaths';
import { OverlaySvg } from './OverlaySvg';

const { vignetteOpacity } = captureTheme;

function createStop(offset: number, opacity: number): ReactElement {
  return <Stop key={offset} offset={offset} stopColor={colors.photoGround} stopOpacity={opacity} />;
}

const RADIAL_STOPS = [
  createStop(0.36, 0),
  createStop(0.5, vignetteOpacity * 0.25),
  createStop(0.72, vignetteOpacity * 0.75),
  createStop(1, vignetteOpacity),
];
const VERTICAL_STOPS = [
  createStop(0.01, 1),
  createStop(0.09, 0.6),
  createStop(0.18, 0),
  createStop(0.74, 0),
  createStop(0.86, 0.8),
  createStop(0.97, 1),
];
const HORIZONTAL_STOPS = [
  createStop(0, 1),
  createStop(0.1, 0),
  createStop(0.9, 0),
  createStop(1, 1),
];

/** Darkens the frame around the head, and behind the header and the controls for text contrast. */
export function Vignette(): ReactElement {
  const radialId = useId();
  const verticalId = useId();
  const horizontalId = useId();
  return (
    <OverlaySvg>
      <Defs>
        <RadialGradient
          id={radialId}
          gradientUnits="userSpaceOnUse"
          cx={VIEW_BOX.width / 2}
          cy={VIEW_BOX.height * HEAD_REGION.centerY}
          r={VIEW_BOX.height / 2}
        >
          {RADIAL_STOPS}
        </RadialGradient>
        <LinearGradient id={verticalId} x1="0" y1="0" x2="0" y2="1">
          {VERTICAL_STOPS}
        </LinearGradient>
        <LinearGradient id={horizontalId} x1="0" y1="0" x2="1" y2="0">
          {HORIZONTAL_STOPS}
        </LinearGradient>
      </Defs>
      <Rect {...VIEW_BOX} fill={`url(#${radialId})`} />
      <Rect {...VIEW_BOX} fill={`url(#${verticalId})`} />
      <Rect {...VIEW_BOX} fill={`url(#${horizontalId})`} />
    </OverlaySvg>
  );
}
