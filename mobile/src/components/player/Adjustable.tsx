import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends Pick<ViewProps, 'style' | 'children' | 'onLayout'> {
  label: string;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** Presents a dragged control to screen readers as a slider that a swipe up or down adjusts. */
export function Adjustable({
  label,
  valueText,
  onAdjust,
  ...viewProps
}: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      // role="slider" would not grant the iOS trait that enables the two actions.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
