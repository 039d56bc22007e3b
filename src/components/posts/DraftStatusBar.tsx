import { View } from 'react-native';

import { createStyles, spacing } from '../../constants/theme';
import { getSyncState, type Draft } from '../../drafts/draft';
import { Badge } from '../ui';
import { getStatusBadge } from './postLabels';
import { SyncStatus } from './SyncStatus';

/** Stays under the editor's header, so that the sync state shows while the user types. */
export function DraftStatusBar({ draft }: { draft: Draft }) {
  const styles = useStyles();
  const isBlank = draft.baseVersion === null && draft.status === 'synced';
  const status = draft.isPublished ? 'published' : 'draft';
  return (
    <View style={styles.bar}>
      <Badge {...getStatusBadge(status, draft.content.publishedAt)} />
      {!isBlank && <SyncStatus state={getSyncState(draft)} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
