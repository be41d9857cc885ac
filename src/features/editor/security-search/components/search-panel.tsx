import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusPanel } from '@/components/ui/status-panel';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { spacing } from '@/theme/metrics';

/** A StatusPanel below the search field. Its title is announced, because the focus does not move. */
export function SearchPanel(props: ComponentProps<typeof StatusPanel>): ReactNode {
  useAnnouncement(props.title);
  return (
    <View style={styles.panel}>
      <StatusPanel {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xxl },
});
