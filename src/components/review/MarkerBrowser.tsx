import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Marker } from '../../domain/markers/types';
import { EMPTY_FILTER, filterMarkers, type MarkerFilter } from '../../domain/review';
import type { Session } from '../../domain/sessions/types';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLayout } from '../../hooks/useLayout';
import { READABLE_WIDTH, SPACING } from '../../theme';
import { EmptyState, TextField } from '../ui';
import { MarkerFilters } from './MarkerFilters';
import { MarkerList, type MarkerListHandle } from './MarkerList';
import { SeekStripCard } from './SeekStripCard';

interface MarkerBrowserProps {
  /** In tap order. */
  markers: Marker[];
  session: Session;
  filter: MarkerFilter;
  /** Shows the search field in place of the strip. */
  isSearching: boolean;
  onFilterChange: (filter: MarkerFilter) => void;
}

/** The controls stay in view: above the list, or beside it on a phone in landscape. */
export function MarkerBrowser({
  markers,
  session,
  filter,
  isSearching,
  onFilterChange,
}: MarkerBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLandscape } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef<MarkerListHandle>(null);
  const matches = filterMarkers(markers, filter);
  // On a small phone the keyboard would leave no room for the results.
  const hasFilters = !(isCompact && isKeyboardVisible);

  return (
    <View style={[styles.browser, isLandscape && styles.landscapeBrowser]}>
      <ScrollView
        scrollEnabled={isLandscape}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={isLandscape ? styles.sideControls : styles.topControls}
        contentContainerStyle={[styles.controls, isLandscape && styles.sideControlsContent]}
      >
        {isSearching ? (
          <TextField
            label={t('markers.search')}
            isLabelHidden
            placeholder={t('markers.search')}
            value={filter.query}
            onChangeText={(query) => onFilterChange({ ...filter, query })}
            inputMode="search"
            autoCapitalize="none"
            autoFocus
          />
        ) : (
          <SeekStripCard
            markers={matches}
            frameRate={session.frameRate}
            onSeek={(monotonicMs) => listRef.current?.seekToTime(monotonicMs)}
          />
        )}
        {hasFilters && <MarkerFilters filter={filter} cameras={session.cameras} onChange={onFilterChange} />}
      </ScrollView>
      <View style={styles.list}>
        <MarkerList
          // Another filter starts at the top of a new list.
          key={`${filter.type}/${filter.camera}/${filter.query}`}
          ref={listRef}
          markers={matches}
          session={session}
          emptyState={
            <EmptyState
              icon="search-outline"
              title={t('markers.noMatchTitle')}
              secondaryAction={{
                label: t('markers.clearFilters'),
                onPress: () => onFilterChange(EMPTY_FILTER),
              }}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  landscapeBrowser: { flexDirection: 'row' },
  topControls: { flexGrow: 0, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  sideControls: { flexGrow: 0, width: '45%' },
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  sideControlsContent: { paddingRight: 0 },
  list: { flex: 1 },
});
