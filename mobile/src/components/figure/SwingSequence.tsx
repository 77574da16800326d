import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShotFigure } from './ShotFigure';

/** The outer figures are smaller, so that contact is the centre of attention. */
const OUTER_SCALE = 0.82;

/** Backswing, contact and finish of a forehand drive, side by side. */
export function SwingSequence({ height }: { height: number }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.outer}>
        <ShotFigure shotTypeId="forehand_drive" phase="backswing" height={height * OUTER_SCALE} />
      </View>
      <View style={styles.center}>
        <ShotFigure shotTypeId="forehand_drive" phase="contact" height={height} />
      </View>
      <View style={styles.outer}>
        <ShotFigure shotTypeId="forehand_drive" phase="finish" height={height * OUTER_SCALE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  outer: { flex: OUTER_SCALE, opacity: 0.6 },
  center: { flex: 1 },
});
