import { createContext, useContext } from 'react';

type ShowSnackbar = (message: string) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useShowSnackbar was called outside SnackbarProvider.');
  }
  return showSnackbar;
}
