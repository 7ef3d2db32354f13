import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { colors, size as sizes, type ColorName } from '../../config/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
