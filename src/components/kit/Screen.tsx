import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../config/theme';
import { layout } from './layout';

interface ScreenProps {
  ground?: 'ground' | 'photoGround';
  children: ReactNode;
}

/** Full-bleed. `TopBar` and `Footer` keep their own content inside the safe area. */
export function Screen({ ground = 'ground', children }: ScreenProps): ReactElement {
  return <View style={[layout.fill, { backgroundColor: colors[ground] }]}>{children}</View>;
}
