import type { ReactElement } from 'react';

import { formatCount } from '../../prompts/text';
import { useAppStore } from '../../state/StoreContext';
import { Notice } from '../common/Notice';

function describeExport(promptCount: number, fileCount: number): string {
  const summary = `Backup saved with ${formatCount(promptCount, 'prompt')}.`;
  return fileCount === 1 ? summary : `${summary} It is in ${fileCount} files; import each of them.`;
}

function describeOmitted(omittedCount: number): string | undefined {
  if (omittedCount === 0) return undefined;
  return `Left out: ${formatCount(omittedCount, 'recording')} with no text.`;
}

export function ExportResult(): ReactElement | null {
  const status = useAppStore(state => state.exportStatus);
  const dismiss = useAppStore(state => state.dismissExportResult);

  switch (status.phase) {
    case 'exported':
      return (
        <Notice
          tone="accent"
          icon="check-circle-outline"
          text={describeExport(status.promptCount, status.fileCount)}
          detail={describeOmitted(status.omittedCount)}
          onDismiss={dismiss}
        />
      );
    case 'empty':
      return (
        <Notice
          tone="warning"
          text="Nothing to export yet. A backup needs at least one prompt with text."
          detail={describeOmitted(status.omittedCount)}
          onDismiss={dismiss}
        />
      );
    case 'failed':
      return <Notice tone="danger" text={status.message} onDismiss={dismiss} />;
    default:
      return null;
  }
}
