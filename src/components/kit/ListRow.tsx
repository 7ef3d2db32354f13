import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../config/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  color?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron icon. Pass null to render nothing. */
  trailing?: ReactNode;
  /** Rendered below `title` and `detail`. */
  children?: ReactNode;
}

/** Screen readers derive the row's label from its text content. */
export function ListRow({
  title,
  detail,
  color = 'text',
  leading,
  trailing = <Icon name="chevron-right" color="textFaint" />,
  children,
  style,
  ...rest
}: ListRowProps): ReactElement {
  return (
    <Touchable {...rest} style={[layout.row, styles.row, style]}>
      {leading}
      <View style={styles.textColumn}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textFaint">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  textColumn: { flex: 1, gap: space.xxs },
});
