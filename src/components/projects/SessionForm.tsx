import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, validateName } from '../../domain/sessions';
import type { SessionDraft } from '../../domain/sessions/types';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Banner, Button, DiscardDialog, Screen, TextField } from '../ui';
import { SessionFormatFields } from './SessionFormatFields';

interface SessionFormProps {
  header: ReactNode;
  initialDraft: SessionDraft;
  submitLabel: string;
  isFormatFixed?: boolean;
  /** Shown once the frame rate differs from that of `initialDraft`. */
  frameRateWarning?: string;
  /** Resolves to the session's id. */
  onSave: (draft: SessionDraft) => Promise<string>;
  onSaved: (sessionId: string) => void;
}

export function SessionForm({
  header,
  initialDraft,
  submitLabel,
  isFormatFixed = false,
  frameRateWarning,
  onSave,
  onSaved,
}: SessionFormProps): ReactNode {
  const { t } = useTranslation();
  const [originalDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const nameCheck = useAction();
  const saving = useAction();
  const discardGuard = useDiscardGuard(draft.name !== originalDraft.name);

  function handleChange(changes: Partial<SessionDraft>): void {
    setDraft({ ...draft, ...changes });
    nameCheck.clearError();
  }

  async function handleSubmit(): Promise<void> {
    const isNameValid = await nameCheck.run(async () => validateName(draft.name));
    if (!isNameValid) return;
    await saving.run(async () => {
      const sessionId = await onSave(draft);
      discardGuard.allowRemoval();
      onSaved(sessionId);
    });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {saving.errorMessage !== null && <Banner tone="ng" message={saving.errorMessage} />}
          <Button label={submitLabel} isBusy={saving.isBusy} onPress={handleSubmit} />
        </>
      }
    >
      <TextField
        label={t('projects.session.name')}
        value={draft.name}
        errorMessage={nameCheck.errorMessage}
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(name) => handleChange({ name })}
      />
      <SessionFormatFields draft={draft} isFixed={isFormatFixed} onChange={handleChange} />
      {frameRateWarning && draft.frameRate !== originalDraft.frameRate ? (
        <Banner message={frameRateWarning} />
      ) : null}
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}
