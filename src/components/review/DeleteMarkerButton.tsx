import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Button, Dialog } from '../ui';

interface DeleteMarkerButtonProps {
  markerId: string;
  onDeleted: () => void;
}

export function DeleteMarkerButton({ markerId, onDeleted }: DeleteMarkerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { markers } = useServices();
  const action = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    action.clearError();
  }

  async function handleConfirm(): Promise<void> {
    if (!(await action.run(() => markers.deleteMarker(markerId)))) return;
    closeDialog();
    onDeleted();
  }

  return (
    <>
      <Button
        label={t('markers.delete')}
        icon="trash-outline"
        variant="text"
        tone="ng"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <Dialog
        isVisible={isConfirming}
        title={t('markers.deleteTitle')}
        message={t('markers.deleteMessage')}
        errorMessage={action.errorMessage}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={action.isBusy}
        onConfirm={handleConfirm}
        onCancel={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 'auto' },
});
