import type { Fault, Hand } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { ListRow, ROW_PICTURE_SIZE } from '~/components/ListRow';
import { LineFigure } from '~/components/figure/LineFigure';
import { createFaultScenes } from '~/utils/figure/createScenes';
import { getViewBox } from '~/utils/figure/projectPose';

interface FaultRowProps {
  fault: Fault;
  caption: string;
  hittingHand: Hand;
  onPress: () => void;
}

export function FaultRow({ fault, caption, hittingHand, onPress }: FaultRowProps): ReactElement {
  // The annotations are too fine to read at this size.
  const { skeleton } = createFaultScenes(fault, hittingHand).fault;
  const scene = { skeleton, viewBox: getViewBox([skeleton]) };

  return (
    <ListRow
      picture={<LineFigure scene={scene} color="warning" height={ROW_PICTURE_SIZE - 4} />}
      aria-label={`${fault.name}, ${caption}`}
      onPress={onPress}>
      <AppText variant="bodyStrong">{fault.name}</AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </ListRow>
  );
}
