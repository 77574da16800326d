import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function Wordmark(): ReactElement {
  return (
    <AppText role="heading" aria-label="SideOn" variant="displayMedium" color="accent" isGlowing>
      Side
      <AppText variant="displayMedium" color="success">
        On
      </AppText>
    </AppText>
  );
}
