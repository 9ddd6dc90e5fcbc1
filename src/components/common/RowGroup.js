import { Children } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { getCardStyle } from './Card';

/** Joins a few rows into one card. Lists of unbounded length use a virtualized list instead. */
export default function RowGroup({ children, ...viewProps }) {
  const colors = useColors();
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <View key={row.key} style={getCardStyle(colors, index, rows.length)}>
          {row}
        </View>
      ))}
    </View>
  );
}
