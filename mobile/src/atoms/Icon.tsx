import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '~/theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph; the surrounding control supplies the accessible name. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
