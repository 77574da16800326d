import { useCallback } from 'react';

import { useAsyncValue } from './useAsyncValue';

import { useAppContext } from '~/contexts/AppContext';

type StoredUri = { status: 'loading' | 'missing' } | { status: 'ready'; uri: string };

/** Resolves a path relative to the documents directory. An unreadable file counts as missing. */
export function useStoredUri(path: string | null): StoredUri {
  const { videoStorage } = useAppContext().services;
  const resolveUri = useCallback(
    async () => (path === null ? null : videoStorage.resolveUri(path)),
    [path, videoStorage]
  );
  const uri = useAsyncValue(resolveUri);

  if (uri.status === 'ready' && uri.value !== null) {
    return { status: 'ready', uri: uri.value };
  }
  return { status: uri.status === 'loading' ? 'loading' : 'missing' };
}
