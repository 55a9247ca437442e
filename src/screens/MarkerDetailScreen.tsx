import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DeletedMarkerDetail } from '../components/review/DeletedMarkerDetail';
import { DeleteMarkerButton } from '../components/review/DeleteMarkerButton';
import { MarkerTimeEditor } from '../components/review/MarkerTimeEditor';
import { MarkerTypePicker } from '../components/review/MarkerTypePicker';
import { NoteEditor } from '../components/review/NoteEditor';
import { Button, Columns, PendingScreen, Screen, ScreenHeader } from '../components/ui';
import { formatTimecode } from '../domain/timecode';
import { useGoBack } from '../hooks/useGoBack';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useLayout } from '../hooks/useLayout';
import { useQuery } from '../hooks/useQuery';

interface MarkerDetailScreenProps {
  markerId: string;
  shouldFocusNote: boolean;
}

export function MarkerDetailScreen({ markerId, shouldFocusNote }: MarkerDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const isTyping = useIsKeyboardVisible();
  const { isLandscape } = useLayout();
  const query = useQuery(`marker/${markerId}`, ({ markers }) => markers.getMarker(markerId));
  const parentHref = query.data ? `/sessions/${query.data.session.id}` : '/';
  const goBack = useGoBack(parentHref);
  const headerProps = {
    title: t('markers.detailTitle'),
    navigation: 'close',
    fallbackHref: parentHref,
  } as const;

  if (query.status !== 'ready')
    return <PendingScreen header={<ScreenHeader {...headerProps} />} query={query} />;

  function handleNoteDone(): void {
    Keyboard.dismiss();
    // "Add note" came from the marker buttons, which are needed again at once.
    if (shouldFocusNote) goBack();
  }

  const { marker, session } = query.data;
  const markerName = `${marker.type} ${formatTimecode(marker.positions[0].startFrames, session.frameRate)}`;
  const header = (
    <ScreenHeader
      {...headerProps}
      subtitle={isTyping ? markerName : session.name}
      // The return key of a multiline field does not dismiss the keyboard.
      actions={
        isTyping && <Button label={t('common.done')} variant="text" size="small" onPress={handleNoteDone} />
      }
    />
  );

  if (marker.deletedAt !== null) {
    return <DeletedMarkerDetail header={header} marker={marker} frameRate={session.frameRate} />;
  }
  // While the keyboard is open only the note and its phrases remain, so they stay in view on any phone.
  return (
    <Screen header={header} isFullWidth={isLandscape}>
      <Columns
        start={!isTyping && <MarkerTimeEditor marker={marker} frameRate={session.frameRate} />}
        end={
          <>
            {!isTyping && <MarkerTypePicker marker={marker} />}
            <NoteEditor key={marker.id} marker={marker} autoFocus={shouldFocusNote} />
          </>
        }
      />
      {!isTyping && <DeleteMarkerButton markerId={marker.id} onDeleted={goBack} />}
    </Screen>
  );
}
