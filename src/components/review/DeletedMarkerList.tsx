import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Marker } from '../../domain/markers/types';
import type { Session } from '../../domain/sessions/types';
import { formatTimecode } from '../../domain/timecode';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { READABLE_WIDTH, SPACING } from '../../theme';
import { Banner, EmptyState, IconButton } from '../ui';
import { MarkerList } from './MarkerList';

interface DeletedMarkerListProps {
  markers: Marker[];
  session: Session;
  onClose: () => void;
}

export function DeletedMarkerList({ markers, session, onClose }: DeletedMarkerListProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const action = useAction();
  return (
    <>
      <View style={styles.notices}>
        <Banner tone="neutral" message={t('markers.deletedNotice')} />
        {action.errorMessage !== null && <Banner tone="ng" message={action.errorMessage} />}
      </View>
      <MarkerList
        markers={markers}
        session={session}
        renderAction={({ id, type, positions }) => (
          <IconButton
            icon="arrow-undo-outline"
            iconSize={22}
            tone="accent"
            label={t('markers.restoreNamed', {
              type,
              timecode: formatTimecode(positions[0].startFrames, session.frameRate),
            })}
            onPress={() => action.run(() => services.markers.restoreMarker(id))}
            style={styles.restoreButton}
          />
        )}
        emptyState={
          <EmptyState
            icon="trash-outline"
            title={t('markers.noDeletedTitle')}
            primaryAction={{ label: t('markers.backToMarkers'), onPress: onClose }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  restoreButton: { marginRight: SPACING.xs },
});
