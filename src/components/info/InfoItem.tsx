import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { IconTile, Text, type IconName } from '../ui';

interface InfoItemProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  body: string;
}

/** A titled paragraph of Help, About, Privacy or Terms. */
export function InfoItem({ icon, tone, title, body }: InfoItemProps): ReactNode {
  return (
    <View style={styles.item}>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="callout" tone="secondary">
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
