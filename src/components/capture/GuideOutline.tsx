import { turnDirection, type Angle } from '@semblante/domain';
import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { captureTheme } from '../../config/captureTheme';
import { colors } from '../../config/theme';
import { useGuideSelector, type GuideStore } from '../../hooks/capture/guideStore';
import { getHeadTransform, getMirrorTransform, HEAD_PATHS } from './headPaths';
import { INSTRUCTION_STYLES, selectInstruction } from './instructionStyles';
import { OverlaySvg } from './OverlaySvg';

const { outline } = captureTheme;

/** Shoulders vary too much between patients to match, so the stroke fades out over this range. */
const FADE_RANGE = { y1: 292, y2: 332 };
const TURN_ARROW_PATH = 'M108 298 C130 310 170 310 193 298 M181.5 295.5 L193 298 L188.5 309';

interface GuideOutlineProps {
  guideStore: GuideStore;
  angle: Angle;
}

/** The head outline for `angle`, in the color of the current instruction. */
export function GuideOutline({ guideStore, angle }: GuideOutlineProps): ReactElement {
  const instruction = useGuideSelector(guideStore, selectInstruction);
  const arrowDirection = turnDirection(instruction);
  return (
    <OverlaySvg>
      {/* The shadow keeps the outline visible against a white wall. */}
      <G opacity={outline.shadowOpacity}>
        <OutlineLayer
          angle={angle}
          arrowDirection={arrowDirection}
          color={colors.photoGround}
          extraWidth={outline.shadowWidth}
        />
      </G>
      <OutlineLayer
        angle={angle}
        arrowDirection={arrowDirection}
        color={colors[INSTRUCTION_STYLES[instruction].color]}
        extraWidth={0}
      />
    </OverlaySvg>
  );
}

interface OutlineLayerProps {
  angle: Angle;
  /** −1 points to the image's left, 1 to its right, and 0 hides the arrow. */
  arrowDirection: number;
  color: string;
  extraWidth: number;
}

function OutlineLayer({
  angle,
  arrowDirection,
  color,
  extraWidth,
}: OutlineLayerProps): ReactElement {
  const gradientId = useId();
  const { silhouette, details, axes } = HEAD_PATHS[angle];
  return (
    <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1="0"
          x2="0"
          {...FADE_RANGE}
        >
          <Stop offset="0" stopColor={color} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G
        transform={getHeadTransform(angle)}
        strokeWidth={outline.detailStrokeWidth + extraWidth / 2}
      >
        <Path
          d={silhouette}
          stroke={`url(#${gradientId})`}
          strokeWidth={outline.strokeWidth + extraWidth}
        />
        <Path d={details} />
        <Path d={axes} strokeDasharray="0.1 5" />
      </G>
      {arrowDirection !== 0 && (
        <Path
          d={TURN_ARROW_PATH}
          transform={getMirrorTransform(arrowDirection)}
          strokeWidth={outline.arrowStrokeWidth + extraWidth}
        />
      )}
    </G>
  );
}
