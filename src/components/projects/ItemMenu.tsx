import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { ActionSheetContent, DialogContent, Overlay, type SheetAction } from '../ui';
import { NameDialogContent } from './NameDialogContent';

interface ItemMenuProps {
  kind: 'project' | 'session';
  name: string;
  /** Listed before Rename and Delete. */
  extraActions?: SheetAction[];
  onRename: (nameText: string) => Promise<void>;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** The menu of a project or a session, with its rename and delete steps. It is open while it is mounted. */
export function ItemMenu({
  kind,
  name,
  extraActions = [],
  onRename,
  onDelete,
  onClose,
}: ItemMenuProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const deletion = useAction();

  const actions: SheetAction[] = [
    ...extraActions,
    { label: t('common.rename'), icon: 'pencil-outline', onPress: () => setStep('rename') },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setStep('delete'),
    },
  ];

  return (
    <Overlay
      isVisible
      label={name}
      placement={step === 'menu' ? 'bottom' : 'center'}
      isBackdropDismissible={step !== 'rename'}
      onClose={onClose}
    >
      {step === 'menu' && <ActionSheetContent title={name} actions={actions} onClose={onClose} />}
      {step === 'rename' && (
        <NameDialogContent
          title={t(`projects.${kind}.renameTitle`)}
          fieldLabel={t(`projects.${kind}.name`)}
          confirmLabel={t('common.save')}
          initialName={name}
          onSubmit={(nameText) => onRename(nameText).then(onClose)}
          onCancel={onClose}
        />
      )}
      {step === 'delete' && (
        <DialogContent
          title={t('projects.deleteTitle', { name })}
          message={t(`projects.${kind}.deleteMessage`)}
          errorMessage={deletion.errorMessage}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={deletion.isBusy}
          onConfirm={() => void deletion.run(() => onDelete().then(onClose))}
          onCancel={onClose}
        />
      )}
    </Overlay>
  );
}
