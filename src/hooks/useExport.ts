import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { toggleFormat, type ExportFormat } from '../domain/export';
import type { ExportOutcome } from '../services/export';
import { useAction } from './useAction';
import { useEntitlement } from './useEntitlement';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export interface ExportFlow {
  formats: ExportFormat[];
  isRunning: boolean;
  progress: number | null;
  /** Of the last export, until the next one starts. */
  outcome: ExportOutcome | null;
  errorMessage: string | null;
  toggleFormat(format: ExportFormat): void;
  startExport(): void;
}

/** Without a free export it opens the paywall, and resumes when the user returns with Pro. */
export function useExport(sessionId: string): ExportFlow {
  const { exporting, settings } = useServices();
  const { isRunning, progress } = useStore(exporting.store);
  const { isPro } = useEntitlement();
  const isFocused = useIsFocused();
  const action = useAction();
  // The stored setting follows its commit, which is too late for a quick second tap.
  const [formats, setFormats] = useState(useSettings().exportFormats);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const hasOpenedPaywall = useRef(false);

  async function exportSession(): Promise<void> {
    setOutcome(null);
    const newOutcome = await exporting.exportSession(sessionId, formats);
    setOutcome(newOutcome);
    if (newOutcome === 'limitReached' && !hasOpenedPaywall.current) {
      hasOpenedPaywall.current = true;
      router.navigate(`/pro?sessionId=${sessionId}`);
    }
  }

  const handleFocus = useEffectEvent(() => {
    if (hasOpenedPaywall.current && isPro) void action.run(exportSession);
    hasOpenedPaywall.current = false;
  });

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return {
    formats,
    isRunning,
    progress,
    outcome,
    errorMessage: action.errorMessage,
    toggleFormat(format) {
      const exportFormats = toggleFormat(formats, format);
      setFormats(exportFormats);
      setOutcome(null);
      void action.run(() => settings.updateSettings({ exportFormats }));
    },
    startExport: () => void action.run(exportSession),
  };
}
