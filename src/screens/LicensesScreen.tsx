import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Disclosure } from '../components/info/Disclosure';
import { Screen, ScreenHeader, Text, useListContentStyle } from '../components/ui';
import { SPACING } from '../theme';
import licenses from './licenses.generated.json';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [expandedNames, setExpandedNames] = useState<string[]>([]);

  function handleToggle(name: string): void {
    setExpandedNames((names) =>
      names.includes(name) ? names.filter((other) => other !== name) : [...names, name],
    );
  }

  return (
    <Screen
      body="list"
      header={
        <ScreenHeader
          title={t('info.licenses.title')}
          subtitle={t('info.licenses.packageCount', { count: licenses.packages.length })}
          fallbackHref="/settings/about"
        />
      }
    >
      <FlatList
        data={licenses.packages}
        extraData={expandedNames}
        initialNumToRender={15}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[contentStyle, styles.list]}
        renderItem={({ item: { name, textIndex } }) => (
          <Disclosure
            title={name}
            isExpanded={expandedNames.includes(name)}
            onToggle={() => handleToggle(name)}
          >
            <Text variant="caption" tone="secondary" selectable style={styles.licenseText}>
              {licenses.texts[textIndex]}
            </Text>
          </Disclosure>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  licenseText: { padding: SPACING.lg },
});
