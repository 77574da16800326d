import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useAnalysisStore } from './useStores';

import type { Analysis } from '~/services/analysis/types';
import type { AnalysisState } from '~/stores/types';

interface History {
  loadStatus: AnalysisState['loadStatus'];
  analyses: Analysis[];
  reloadAnalyses: () => void;
  isConfirmingDeletion: boolean;
  requestDeletion: (analysisId: string) => void;
  confirmDeletion: () => void;
  cancelDeletion: () => void;
}

export function useHistory(): History {
  const loadStatus = useAnalysisStore((state) => state.loadStatus);
  const analyses = useAnalysisStore((state) => state.analyses);
  const loadAnalyses = useAnalysisStore((state) => state.loadAnalyses);
  const deleteAnalysis = useAnalysisStore((state) => state.deleteAnalysis);
  const [deletionId, setDeletionId] = useState<string | null>(null);

  const deletion = useAsyncAction(async () => {
    setDeletionId(null);
    if (deletionId !== null) {
      await deleteAnalysis(deletionId);
    }
  }, "We couldn't delete that shot. Please try again.");

  return {
    loadStatus,
    analyses,
    reloadAnalyses: () => {
      void loadAnalyses();
    },
    isConfirmingDeletion: deletionId !== null,
    requestDeletion: setDeletionId,
    confirmDeletion: deletion.run,
    cancelDeletion: () => setDeletionId(null),
  };
}
