import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../ui';

interface MoreButtonProps {
  /** The name of the project or session whose menu the button opens. */
  name: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function MoreButton({ name, ...buttonProps }: MoreButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      {...buttonProps}
      icon="ellipsis-horizontal"
      iconSize={20}
      label={t('projects.moreOptions', { name })}
    />
  );
}
