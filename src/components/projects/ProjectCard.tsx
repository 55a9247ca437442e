import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProjectSummary } from '../../domain/sessions/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { Card, IconTile, Text, Touchable } from '../ui';
import { MoreButton } from './MoreButton';

interface ProjectCardProps {
  project: ProjectSummary;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function ProjectCard({ project, onPress, onOpenMenu }: ProjectCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { formatDate } = useFormatters();
  const details = `${formatDate(project.updatedAt)} · ${t('projects.sessionCount', { count: project.sessionCount })}`;
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={`${project.name}, ${details}`}
        onPress={onPress}
        style={styles.content}
        pressedStyle={{ backgroundColor: colors.control }}
      >
        {!isCompact && <IconTile icon="film-outline" />}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {details}
          </Text>
        </View>
      </Touchable>
      <MoreButton name={project.name} onPress={onOpenMenu} style={styles.moreButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: MIN_TARGET_SIZE + SPACING.sm,
  },
  texts: { flex: 1 },
  // A sibling above the card's own button, because screen readers cannot reach a nested one.
  moreButton: { position: 'absolute', right: SPACING.xs },
});
