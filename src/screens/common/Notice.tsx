import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { radii, spacing, useColors } from '../../theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: 'accent' | 'warning' | 'danger';
  text: string;
  /** Secondary text, below `text`. */
  detail?: string;
  detailLineCount?: number;
  icon?: IconName;
  isBusy?: boolean;
  onDismiss?(): void;
}

/** An inline message, which is also announced. `children` are its `TextButton`s. */
export function Notice(props: PropsWithChildren<NoticeProps>): ReactElement {
  const { tone, text, detail, isBusy = false, onDismiss, children } = props;
  const { icon = tone === 'danger' ? 'alert-circle-outline' : 'information-outline' } = props;
  const backgroundColor = useColors()[`${tone}Surface`];
  useAnnouncement(text);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.icon}>
        {isBusy ? <Spinner color={tone} /> : <Icon name={icon} size={22} color={tone} />}
      </View>
      <View style={styles.content}>
        <AppText variant="note">{text}</AppText>
        {detail !== undefined && (
          <AppText
            variant="note"
            color="textMuted"
            numberOfLines={props.detailLineCount}
            style={styles.detail}
          >
            {detail}
          </AppText>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" size={18} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: 10,
    padding: 14,
  },
  icon: { alignItems: 'center', height: 22, justifyContent: 'center', width: 22 },
  content: { flex: 1 },
  detail: { marginTop: spacing.xs },
  actions: { columnGap: 20, flexDirection: 'row', flexWrap: 'wrap', marginBottom: -spacing.md },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
});
