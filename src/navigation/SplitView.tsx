import { useContext, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneBackContext } from '../components/PaneHeader';
import { useLayout } from '../hooks/useLayout';
import { palette } from '../theme';
import { PushedPane } from './PushedPane';
import { SetCoveredContext } from './SectionFrame';
import { useSelection } from './useSelection';

interface SplitViewProps {
  list: ReactNode;
  /** The pane is remounted for each id, so it never shows the previous record's state. */
  renderDetail(selectedId: string): ReactNode;
  /** Shown beside the list while nothing is selected. */
  placeholder: ReactNode;
  /** The pane that takes the spare width. */
  widePane?: 'list' | 'detail';
}

/**
 * A list with its detail pane: side by side when both fit, otherwise the detail covers the list.
 * Both panes keep their position in the tree, so rotating or resizing loses no input.
 */
export function SplitView({
  list,
  renderDetail,
  placeholder,
  widePane = 'detail',
}: SplitViewProps) {
  const { isSplit, hasSidebar } = useLayout();
  const insets = useSafeAreaInsets();
  const detailInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const setCovered = useContext(SetCoveredContext);
  const { selectedId, closeDetail } = useSelection();
  const isCovered = !isSplit && selectedId !== undefined;

  useLayoutEffect(() => {
    setCovered(isCovered);
    return () => setCovered(false);
  }, [isCovered, setCovered]);

  const narrowPane = hasSidebar ? styles.narrow : styles.narrowBesideRail;

  return (
    <View style={styles.container}>
      <View
        aria-hidden={isCovered}
        style={isSplit && widePane === 'detail' ? narrowPane : styles.wide}
      >
        {list}
      </View>
      {(isSplit || isCovered) && (
        <PushedPane
          isPushed={isCovered}
          onBack={closeDetail}
          style={[
            styles.detail,
            { paddingTop: insets.top },
            isSplit && [styles.divided, widePane === 'list' ? narrowPane : styles.wide],
          ]}
        >
          <SafeAreaInsetsContext value={detailInsets}>
            <PaneBackContext value={isCovered ? closeDetail : undefined}>
              <View key={selectedId} style={styles.content}>
                {selectedId === undefined ? placeholder : renderDetail(selectedId)}
              </View>
            </PaneBackContext>
          </SafeAreaInsetsContext>
        </PushedPane>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  wide: { flex: 1 },
  narrow: { width: 400 },
  narrowBesideRail: { width: '47%', maxWidth: 400 },
  detail: { backgroundColor: palette.card },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.divider },
  content: { flex: 1, backgroundColor: palette.page },
});
