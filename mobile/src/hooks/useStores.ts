import { useStore } from 'zustand';

import { useAppContext } from '~/contexts/AppContext';
import type { AnalysisState, MembershipState, SettingsState } from '~/stores/types';

export function useAnalysisStore<Slice>(selector: (state: AnalysisState) => Slice): Slice {
  return useStore(useAppContext().stores.analysisStore, selector);
}

export function useMembershipStore<Slice>(selector: (state: MembershipState) => Slice): Slice {
  return useStore(useAppContext().stores.membershipStore, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useAppContext().stores.settingsStore, selector);
}
