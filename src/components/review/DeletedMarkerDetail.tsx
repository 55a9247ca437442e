import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Marker } from '../../domain/markers/types';
import type { FrameRate } from '../../domain/timecode';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { MARKER_APPEARANCE } from '../markers/markerAppearance';
import { Banner, Button, ListGroup, ListRow, Screen } from '../ui';
import { MarkerTimeCard } from './MarkerTimeCard';

interface DeletedMarkerDetailProps {
  header: ReactNode;
  marker: Marker;
  frameRate: FrameRate;
}

export function DeletedMarkerDetail({ header, marker, frameRate }: DeletedMarkerDetailProps): ReactNode {
  const { t } = useTranslation();
  const { markers } = useServices();
  const action = useAction();
  const footer = (
    <>
      {action.errorMessage !== null && <Banner tone="ng" message={action.errorMessage} />}
      <Button
        label={t('markers.restore')}
        icon="arrow-undo-outline"
        isBusy={action.isBusy}
        onPress={() => action.run(() => markers.restoreMarker(marker.id))}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Banner icon="trash-outline" message={t('markers.isDeleted')} />
      <MarkerTimeCard marker={marker} frameRate={frameRate} />
      <ListGroup>
        <ListRow {...MARKER_APPEARANCE[marker.type]} title={marker.type} titleVariant="bodyStrong" />
        {marker.note !== '' && <ListRow title={marker.note} />}
      </ListGroup>
    </Screen>
  );
}
