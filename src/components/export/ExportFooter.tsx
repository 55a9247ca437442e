import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntitlement } from '../../hooks/useEntitlement';
import type { ExportFlow } from '../../hooks/useExport';
import { useLayout } from '../../hooks/useLayout';
import type { ExportOutcome } from '../../services/export';
import type { Tone } from '../../theme';
import { Banner, Button, ButtonRow } from '../ui';
import { ExportCounter, ExportProgress } from './ExportMeters';

/** The other outcomes need no message: the screen or the paywall already shows their cause. */
const OUTCOME_TONES = {
  completed: 'ok',
  notRecorded: 'keep',
  cancelled: 'neutral',
  writeFailed: 'ng',
  shareFailed: 'ng',
} as const satisfies Partial<Record<ExportOutcome, Tone>>;

function hasMessage(outcome: ExportOutcome | null): outcome is keyof typeof OUTCOME_TONES {
  return outcome !== null && outcome in OUTCOME_TONES;
}

interface ExportFooterProps {
  flow: ExportFlow;
  onDone: () => void;
}

export function ExportFooter({ flow, onDone }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { isPro, remainingExportCount } = useEntitlement();
  const { formats, isRunning, progress, outcome, errorMessage } = flow;
  // Banner announces errors itself.
  useAnnouncement(
    hasMessage(outcome) && OUTCOME_TONES[outcome] !== 'ng' ? t(`exporting.outcomes.${outcome}`) : null,
  );

  const counter = !isPro && <ExportCounter remainingCount={remainingExportCount} />;
  const meter = progress === null ? counter : <ExportProgress progress={progress} />;
  // After a share the default is to leave, because another export would count again.
  const isCompleted = outcome === 'completed';
  const buttons = (
    <ButtonRow>
      <Button
        label={t('common.export')}
        variant={isCompleted ? 'secondary' : 'primary'}
        icon="share-outline"
        isBusy={isRunning}
        isDisabled={formats.length === 0}
        onPress={flow.startExport}
      />
      {isCompleted && <Button label={t('common.done')} onPress={onDone} />}
    </ButtonRow>
  );

  return (
    <>
      {errorMessage !== null && <Banner tone="ng" message={errorMessage} />}
      {hasMessage(outcome) && (
        <Banner tone={OUTCOME_TONES[outcome]} message={t(`exporting.outcomes.${outcome}`)} />
      )}
      {formats.length === 0 && <Banner message={t('exporting.noFormat')} />}
      {isLandscape ? (
        <ButtonRow>
          {meter}
          {buttons}
        </ButtonRow>
      ) : (
        <>
          {meter}
          {buttons}
        </>
      )}
    </>
  );
}
