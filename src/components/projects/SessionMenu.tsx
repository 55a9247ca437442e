import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSessionDraft } from '../../domain/sessions/drafts';
import type { Session } from '../../domain/sessions/types';
import { useServices } from '../../hooks/useServices';
import { ItemMenu } from './ItemMenu';

interface SessionMenuProps {
  session: Session;
  onClose: () => void;
}

export function SessionMenu({ session, onClose }: SessionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();

  function openRoute(routeName: 'markers' | 'edit'): void {
    onClose();
    router.navigate(`/sessions/${session.id}/${routeName}`);
  }

  return (
    <ItemMenu
      kind="session"
      name={session.name}
      extraActions={[
        { label: t('projects.allMarkers'), icon: 'list-outline', onPress: () => openRoute('markers') },
        { label: t('projects.editSession'), icon: 'options-outline', onPress: () => openRoute('edit') },
      ]}
      onRename={(name) => sessions.updateSession(session.id, { ...getSessionDraft(session), name })}
      onDelete={() => sessions.deleteSession(session.id)}
      onClose={onClose}
    />
  );
}
