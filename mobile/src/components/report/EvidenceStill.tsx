import type { Box, Size } from '@sideon/core/pose/types';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '~/atoms/Icon';
import { colors } from '~/theme/colors';
import { radii } from '~/theme/layout';
import { getBoxLayout, getVideoRect, WHOLE_FRAME } from '~/utils/overlay/videoGeometry';

const STILL_SIZE = { width: 76, height: 100 };

interface EvidenceStillProps {
  /** Undefined while the still is decoded, and when it cannot be. */
  uri: string | undefined;
  videoSize: Size;
  playerBounds: Box;
}

/** One frame, cropped to the player. */
export function EvidenceStill({ uri, videoSize, playerBounds }: EvidenceStillProps): ReactElement {
  const videoRect = getVideoRect(STILL_SIZE, videoSize, playerBounds);

  return (
    <View style={styles.frame}>
      <Icon name="image-outline" color="textMuted" />
      {uri && <Image source={{ uri }} style={getBoxLayout(WHOLE_FRAME, videoRect)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...STILL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceSelected,
  },
});
