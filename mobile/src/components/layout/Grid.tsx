import { clamp } from '@sideon/core/math/arithmetic';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '~/theme/layout';

interface GridProps {
  /** Narrowest cell, gap included, that fits its text at the default font size. */
  minCellWidth: number;
  maxColumnCount: number;
  gap: number;
  /** Lets a cell that its content does not fit take more than one column's width. */
  canCellsWiden?: boolean;
  /** Keyed cells, each with flexGrow so that the cells of a row have one height. */
  children: ReactElement[];
}

/** Equal columns across the screen; there are fewer on a narrow phone or with large text. */
export function Grid({
  minCellWidth,
  maxColumnCount,
  gap,
  canCellsWiden = false,
  children,
}: GridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - 2 * spacing.edge + gap) / (minCellWidth * fontScale));
  const columnCount = clamp(fittingCount, 1, maxColumnCount);
  // Rounded down, because three widths of 100 / 3 percent can add up to more than one row.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  const cellSize = canCellsWiden ? { minWidth: cellWidth } : { width: cellWidth };

  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {children.map((cell) => (
        <View key={cell.key} style={[cellSize, { padding: gap / 2 }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
