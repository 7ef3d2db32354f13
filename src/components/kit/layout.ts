import { StyleSheet } from 'react-native';
import { size, space } from '../../config/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Keeps the side margins on a phone and a readable width on a tablet. */
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.side,
  },
});
