import type { ReactElement } from 'react';

import { AppDialog } from './AppDialog';

import { Button } from '~/atoms/Button';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <AppDialog {...dialogProps} onDismiss={onCancel}>
      <Button label={confirmLabel} color="danger" onPress={onConfirm} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </AppDialog>
  );
}
