import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MARKER_TYPES } from '../../domain/markers/types';
import type { MarkerFilter } from '../../domain/review';
import type { Camera } from '../../domain/sessions/types';
import { SegmentedControl } from '../ui';

interface MarkerFiltersProps {
  filter: MarkerFilter;
  cameras: Camera[];
  onChange: (filter: MarkerFilter) => void;
}

export function MarkerFilters({ filter, cameras, onChange }: MarkerFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl<MarkerFilter['type']>
        label={t('markers.typeFilter')}
        options={[
          { value: 'all', label: t('markers.all') },
          ...MARKER_TYPES.map((type) => ({ value: type, label: type })),
        ]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      {cameras.length > 1 && (
        <SegmentedControl<MarkerFilter['camera']>
          label={t('markers.cameraFilter')}
          options={[
            { value: 'all', label: t('markers.allCameras') },
            ...cameras.map(({ label }) => ({ value: label, label: t('common.camera', { label }) })),
          ]}
          value={filter.camera}
          onChange={(camera) => onChange({ ...filter, camera })}
        />
      )}
    </>
  );
}
