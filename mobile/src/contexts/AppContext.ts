import { createContext, useContext } from 'react';

import type { AppServices } from '~/services/AppServices';
import type { AppStores } from '~/stores/types';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('useAppContext was called outside AppContext.Provider.');
  }
  return value;
}
