import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress(): void;
}

/** A bare icon, for use inside a field, a row or a callout. */
export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={layout.center}>
      <Icon name={icon} color="textSoft" />
    </Touchable>
  );
}
