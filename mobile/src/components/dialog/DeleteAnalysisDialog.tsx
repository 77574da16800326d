import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DeleteAnalysisDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAnalysisDialog(props: DeleteAnalysisDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Delete this shot?"
      message="Its video and report are removed from SideOn for good. An original in your photo library stays there."
      confirmLabel="Delete"
      {...props}
    />
  );
}
