import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionDraft } from '../../domain/sessions/types';
import { Banner, Columns, Section, SegmentedControl, Text } from '../ui';
import { FrameRatePicker } from './FrameRatePicker';

const CAMERA_MODES = ['single', 'dual'] as const;
const CAMERA_LABELS = ['A', 'B'] as const;

interface SessionFormatFieldsProps {
  draft: SessionDraft;
  isFixed: boolean;
  onChange: (changes: Partial<SessionDraft>) => void;
}

/** The cameras and the frame rate of a session. */
export function SessionFormatFields({ draft, isFixed, onChange }: SessionFormatFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isFixed && <Banner tone="neutral" icon="lock-closed" message={t('errors.sessionFormatFixed')} />}
      <Columns
        start={
          <>
            <Section title={t('projects.cameras')}>
              <SegmentedControl
                label={t('projects.cameras')}
                options={CAMERA_MODES.map((value) => ({ value, label: t(`projects.cameraMode.${value}`) }))}
                value={draft.cameraMode}
                isDisabled={isFixed}
                onChange={(cameraMode) => onChange({ cameraMode })}
              />
            </Section>
            {draft.cameraMode === 'single' && (
              <Section title={t('projects.cameraLabel')}>
                <SegmentedControl
                  label={t('projects.cameraLabel')}
                  options={CAMERA_LABELS.map((value) => ({ value, label: value }))}
                  value={draft.cameraLabel}
                  isDisabled={isFixed}
                  onChange={(cameraLabel) => onChange({ cameraLabel })}
                />
              </Section>
            )}
          </>
        }
        end={
          <Section title={t('projects.frameRate')}>
            <FrameRatePicker
              value={draft.frameRate}
              isDisabled={isFixed}
              onChange={(frameRate) => onChange({ frameRate })}
            />
            {!isFixed && (
              <Text variant="caption" tone="secondary">
                {t('projects.frameRateHint')}
              </Text>
            )}
          </Section>
        }
      />
    </>
  );
}
