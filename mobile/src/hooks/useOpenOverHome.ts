import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useCallback } from 'react';

import type { RouteParameters } from '~/navigation/types';

type AnalysisRouteName = 'Trim' | 'Processing' | 'AnalysisDetail';

/** Returns a function that makes a route the only one above Home, so that Back leads Home. */
export function useOpenOverHome(analysisId: string): (name: AnalysisRouteName) => void {
  const navigation = useNavigation<StackNavigationProp<RouteParameters>>();

  return useCallback(
    (name) => {
      // Reusing Home's key keeps it mounted, with its scroll position.
      const { key } = navigation.getState().routes[0];
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Home', key },
          { name, params: { analysisId } },
        ],
      });
    },
    [navigation, analysisId]
  );
}
