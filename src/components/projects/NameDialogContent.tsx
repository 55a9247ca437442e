import { useState, type ReactNode } from 'react';
import { MAX_NAME_LENGTH } from '../../domain/sessions';
import { useAction } from '../../hooks/useAction';
import { DialogContent, TextField } from '../ui';

interface NameDialogContentProps {
  title: string;
  fieldLabel: string;
  confirmLabel: string;
  initialName?: string;
  /** A rejection is shown under the field, and the text stays. */
  onSubmit: (nameText: string) => Promise<void>;
  onCancel: () => void;
}

export function NameDialogContent({
  fieldLabel,
  initialName = '',
  onSubmit,
  ...dialogProps
}: NameDialogContentProps): ReactNode {
  const [nameText, setNameText] = useState(initialName);
  const submission = useAction();

  function handleChangeText(text: string): void {
    setNameText(text);
    submission.clearError();
  }

  function handleSubmit(): void {
    if (!submission.isBusy) void submission.run(() => onSubmit(nameText));
  }

  return (
    <DialogContent {...dialogProps} isBusy={submission.isBusy} onConfirm={handleSubmit}>
      <TextField
        label={fieldLabel}
        isLabelHidden
        placeholder={fieldLabel}
        value={nameText}
        errorMessage={submission.errorMessage}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
    </DialogContent>
  );
}
