import { useEffect, useState } from 'react';

import { useAppContext } from '~/contexts/AppContext';

export type StoredUri = { status: 'loading' | 'missing' } | { status: 'ready'; uri: string };

/** Resolves a path relative to the documents directory. An unreadable file counts as missing. */
export function useStoredUri(path: string): StoredUri {
  const { videoStorage } = useAppContext().services;
  const [resolved, setResolved] = useState<{ path: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function storeUri(uri: string | null): void {
      if (isCurrent) {
        setResolved({ path, uri });
      }
    }
    videoStorage.resolveUri(path).then(storeUri, () => storeUri(null));
    return () => {
      isCurrent = false;
    };
  }, [path, videoStorage]);

  if (resolved?.path !== path) {
    return { status: 'loading' };
  }
  return resolved.uri === null ? { status: 'missing' } : { status: 'ready', uri: resolved.uri };
}
