import type { ReactElement } from 'react';
import { useComparison } from '../../hooks/compare/useComparison';
import { usePicture } from '../../hooks/usePicture';
import type { CaptureView, ProjectionView } from '../../types/session';
import { ComparisonSlider, type ComparisonSliderProps } from './ComparisonSlider';
import { Presentation } from './Presentation';

type Placement = Omit<ComparisonSliderProps, 'comparison' | 'photo' | 'before' | 'after'>;

interface SessionComparisonProps extends Placement {
  frontal: CaptureView;
  projection: ProjectionView | null;
  presenting: boolean;
  onExitPresentation(): void;
}

/** A session's slider, and its twin for the patient. The two share one divider and zoom. */
export function SessionComparison({
  frontal,
  projection,
  presenting,
  onExitPresentation,
  ...placement
}: SessionComparisonProps): ReactElement {
  const after = usePicture(projection?.image ?? null);
  const shared = {
    comparison: useComparison(),
    photo: frontal,
    before: usePicture(frontal.photo),
    after: projection && after,
  };
  return (
    <>
      <ComparisonSlider {...shared} {...placement} />
      <Presentation visible={presenting} onExit={onExitPresentation}>
        <ComparisonSlider {...shared} />
      </Presentation>
    </>
  );
}
