import type { Fault, Hand } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { LineFigure } from '~/components/figure/LineFigure';
import { ListRow, ROW_PICTURE_SIZE } from '~/components/list/ListRow';
import { createFaultScenes, createPlainScene } from '~/utils/figure/createScenes';

interface FaultRowProps {
  fault: Fault;
  caption: string;
  hittingHand: Hand;
  onPress: () => void;
}

export function FaultRow({ fault, caption, hittingHand, onPress }: FaultRowProps): ReactElement {
  const scene = createPlainScene(createFaultScenes(fault, hittingHand).fault.skeleton);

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
