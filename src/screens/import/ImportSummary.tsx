import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan } from '../../backup/planImport';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { formatDate } from '../../prompts/dates';
import { formatCount, formatNumber } from '../../prompts/text';
import type { ImportStatus } from '../../state/importSlice';
import { spacing } from '../../theme';
import { Notice } from '../common/Notice';
import { useAnnouncement } from '../common/useAnnouncement';

const HEADINGS: Record<ImportStatus['phase'], { icon?: IconName; title: string }> = {
  reading: { title: 'Reading the backup…' },
  invalid: { icon: 'file-alert-outline', title: "This file isn't a valid backup" },
  unreadable: { icon: 'file-alert-outline', title: "The file couldn't be read" },
  preview: { icon: 'file-check-outline', title: 'Ready to import' },
  nothingNew: { icon: 'check-all', title: 'Nothing new to import' },
  importing: { title: 'Importing…' },
  imported: { icon: 'check-circle-outline', title: 'Backup imported' },
};

interface ImportSummaryProps {
  status: ImportStatus;
}

export function ImportSummary({ status }: ImportSummaryProps): ReactElement {
  const heading = HEADINGS[status.phase];
  useAnnouncement(heading.title);

  if (!('plan' in status)) {
    const message = 'message' in status ? status.message : undefined;
    return (
      <ScrollBody isCentered>
        <EmptyState {...heading} message={message} isError={message !== undefined} />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      {status.writeError !== undefined && <Notice tone="danger" text={status.writeError} />}
      <EmptyState {...heading} message={`Backup from ${formatDate(status.plan.exportedAt)}`} />
      <ImportCounts plan={status.plan} />
    </ScrollBody>
  );
}

function ImportCounts({ plan }: { plan: ImportPlan }): ReactElement {
  const { newPrompts, newPiles, duplicateCount, emptyCount } = plan;
  const rows: { icon: IconName; title: string; count: number }[] = [
    { icon: 'card-text-outline', title: 'New prompts', count: newPrompts.length },
    { icon: 'layers-outline', title: 'New piles', count: newPiles.length },
    { icon: 'content-duplicate', title: 'Duplicates skipped', count: duplicateCount },
  ];
  const emptyNote = `${formatCount(emptyCount, 'empty prompt')} ${emptyCount === 1 ? 'is' : 'are'} left out. `;

  return (
    <View>
      <ListGroup>
        {rows.map(({ icon, title, count }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            trailing={
              <AppText testID={`count-${title}`} variant="heading" isTabular>
                {formatNumber(count)}
              </AppText>
            }
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {emptyCount > 0 && emptyNote}
        Nothing in your library is changed or removed. Backups don't include recordings.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.xs, marginTop: 10 },
});
