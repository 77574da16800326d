import { randomUUID } from 'expo-crypto';

import { createAnalysisStore } from './createAnalysisStore';
import { createMembershipStore } from './createMembershipStore';
import { createSettingsStore } from './createSettingsStore';
import type { AppStores } from './types';

import type { AppServices } from '~/services/AppServices';
import { runStrokeAnalysis } from '~/services/pose/runStrokeAnalysis';

export function createAppStores(services: AppServices): AppStores {
  const membershipStore = createMembershipStore(services);
  const analysisStore = createAnalysisStore({
    ...services,
    analyzeVideo: (job) => runStrokeAnalysis(services, job),
    createId: randomUUID,
    checkIsMember: async () => {
      await membershipStore.getState().refreshEntitlement();
      return membershipStore.getState().entitlement?.active === true;
    },
  });
  return {
    analysisStore,
    membershipStore,
    settingsStore: createSettingsStore(services.settingsStorage),
  };
}
