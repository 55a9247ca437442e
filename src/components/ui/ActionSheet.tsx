import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetAction {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  /** The sheet stays open: the handler closes it or shows the next step. */
  onPress: () => void;
}

interface ActionSheetContentProps {
  title: string;
  message?: string;
  actions?: readonly SheetAction[];
  onClose: () => void;
  children?: ReactNode;
}

/** The inside of an `ActionSheet`, for a flow that shows several steps in one `Overlay`. */
export function ActionSheetContent({
  title,
  message,
  actions = [],
  onClose,
  children,
}: ActionSheetContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {message ? (
        <Text variant="caption" tone="secondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.content}>{children}</View> : null}
      {actions.map(({ label, icon, isDestructive, isSelected, onPress }) => (
        <View key={label}>
          <Divider />
          <ListRow
            title={label}
            icon={icon}
            tone={isDestructive ? 'ng' : undefined}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            trailing={isSelected && <Icon name="checkmark" tone="accent" />}
            hasChevron={false}
            onPress={onPress}
          />
        </View>
      ))}
    </>
  );
}

interface ActionSheetProps extends ActionSheetContentProps {
  isVisible: boolean;
}

export function ActionSheet({ isVisible, ...contentProps }: ActionSheetProps): ReactNode {
  return (
    <Overlay
      isVisible={isVisible}
      label={contentProps.title}
      placement="bottom"
      onClose={contentProps.onClose}
    >
      <ActionSheetContent {...contentProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  message: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
