import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Disclosure } from '../components/info/Disclosure';
import { InfoItem } from '../components/info/InfoItem';
import { MARKER_APPEARANCE } from '../components/markers/markerAppearance';
import { Screen, ScreenHeader, Text, type IconName } from '../components/ui';
import { MARKER_TYPES } from '../domain/markers/types';
import { SPACING } from '../theme';

/** Each item is the key of a title and a body under `info.help`. */
const TOPICS = [
  { name: 'sync', icon: 'sync-outline', items: ['sync.ltc', 'sync.ble', 'sync.photo', 'sync.offset'] },
  { name: 'freeRun', icon: 'time-outline', items: ['freeRun.mode', 'freeRun.rate', 'freeRun.drift'] },
  { name: 'cables', icon: 'pulse-outline', items: ['cables.plug', 'cables.level', 'cables.dual'] },
  {
    name: 'edit',
    icon: 'cut-outline',
    items: ['edit.takeFile', 'edit.resolve', 'edit.finalCut', 'edit.avid', 'edit.premiere'],
  },
] as const;

interface HelpTopicProps {
  title: string;
  icon: IconName;
  intro: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

function HelpTopic({ title, icon, intro, isInitiallyExpanded = false, children }: HelpTopicProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Disclosure title={title} icon={icon} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)}>
      <Text variant="callout" style={styles.intro}>
        {intro}
      </Text>
      {children}
    </Disclosure>
  );
}

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('info.help.title')} fallbackHref="/settings" />}>
      <HelpTopic
        title={t('info.help.markers.title')}
        icon="bookmark-outline"
        intro={t('info.help.markers.intro')}
        isInitiallyExpanded
      >
        {MARKER_TYPES.map((type) => (
          <InfoItem
            key={type}
            {...MARKER_APPEARANCE[type]}
            title={type}
            body={t(`info.help.markers.${type}`)}
          />
        ))}
      </HelpTopic>
      {TOPICS.map(({ name, icon, items }) => (
        <HelpTopic
          key={name}
          title={t(`info.help.${name}.title`)}
          icon={icon}
          intro={t(`info.help.${name}.intro`)}
        >
          {items.map((item) => (
            <InfoItem key={item} title={t(`info.help.${item}.title`)} body={t(`info.help.${item}.body`)} />
          ))}
        </HelpTopic>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
