import { useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/flex';
import { useIsDemo, usePortfolios } from '@/store/hooks/store-hooks';
import { PaneWidthContext, useLayout } from '@/theme/layout';
import { useTheme } from '@/theme/theme-context';

import { PortfolioList } from './components/portfolio-list';

const MIN_LIST_WIDTH = 350;
const MAX_LIST_WIDTH = 390;

function SelectedPortfolioList(): ReactNode {
  const { portfolioId } = useGlobalSearchParams<{ portfolioId?: string }>();
  return <PortfolioList selectedId={portfolioId} />;
}

/** `children` keep their position in the tree in both layouts, so a rotation keeps their state. */
export function SplitLayout({ children }: { children: ReactNode }): ReactNode {
  const { colors, fontScale } = useTheme();
  const { paneWidth, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isDemo = useIsDemo();
  const isSplit = usePortfolios().length > 1 && isTablet && !isDemo;
  const listWidth = Math.round(
    Math.min(
      Math.max(paneWidth / 3, MIN_LIST_WIDTH * fontScale),
      MAX_LIST_WIDTH * fontScale,
      paneWidth / 2,
    ),
  );

  return (
    <Row isFlexible align="stretch">
      {isSplit && (
        <View style={{ width: listWidth + insets.left }}>
          <SafeAreaInsetsContext value={{ ...insets, right: 0 }}>
            <PaneWidthContext value={listWidth}>
              <SelectedPortfolioList />
            </PaneWidthContext>
          </SafeAreaInsetsContext>
          <View style={[styles.separator, { backgroundColor: colors.outlineVariant }]} />
        </View>
      )}
      <Column isFlexible>
        <SafeAreaInsetsContext value={isSplit ? { ...insets, left: 0 } : insets}>
          <PaneWidthContext value={isSplit ? paneWidth - listWidth : null}>
            {children}
          </PaneWidthContext>
        </SafeAreaInsetsContext>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: { position: 'absolute', top: 0, bottom: 0, right: 0, width: 1 },
});
