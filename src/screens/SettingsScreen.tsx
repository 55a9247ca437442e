import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../components/settings/ChoiceRow';
import { WatchRow } from '../components/settings/WatchRow';
import {
  Banner,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../components/ui';
import { REACTION_TIMES_SECONDS, type Settings } from '../domain/settings';
import { FRAME_RATES } from '../domain/timecode';
import { useAction } from '../hooks/useAction';
import { useEntitlement } from '../hooks/useEntitlement';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { formatFrameRate } from '../i18n/formatters';

const LANGUAGES = ['system', 'en', 'ja'] as const;

const THEME_OPTIONS = [
  { value: 'dark', icon: 'moon-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'system', icon: 'phone-portrait-outline' },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const { isPro, remainingExportCount } = useEntitlement();
  const saving = useAction();

  function saveSettings(changes: Partial<Settings>): void {
    void saving.run(() => services.settings.updateSettings(changes));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} fallbackHref="/" />}
      footer={
        saving.errorMessage && (
          <Banner tone="ng" message={saving.errorMessage} onDismiss={saving.clearError} />
        )
      }
    >
      <Section title={t('settings.marking')}>
        <ListGroup>
          <ChoiceRow
            icon="speedometer-outline"
            title={t('settings.frameRate')}
            hint={t('settings.frameRateHint')}
            values={FRAME_RATES}
            value={settings.defaultFrameRate}
            formatValue={formatFrameRate}
            onChange={(defaultFrameRate) => saveSettings({ defaultFrameRate })}
          />
          <ChoiceRow
            icon="play-back-outline"
            title={t('settings.reactionTime')}
            hint={t('settings.reactionTimeHint')}
            values={REACTION_TIMES_SECONDS}
            value={settings.reactionTimeSeconds}
            formatValue={(count) =>
              count === 0 ? t('settings.reactionTimeOff') : t('settings.reactionTimeSeconds', { count })
            }
            onChange={(reactionTimeSeconds) => saveSettings({ reactionTimeSeconds })}
          />
          <SwitchRow
            icon="radio-outline"
            title={t('settings.haptics')}
            isOn={settings.isHapticsEnabled}
            onChange={(isHapticsEnabled) => saveSettings({ isHapticsEnabled })}
          />
          <WatchRow />
        </ListGroup>
      </Section>
      <Section title={t('settings.appearance')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_OPTIONS.map((option) => ({
            ...option,
            label: t(`settings.themeMode.${option.value}`),
          }))}
          value={settings.themeMode}
          onChange={(themeMode) => saveSettings({ themeMode })}
        />
        <ListGroup>
          <ChoiceRow
            icon="language-outline"
            title={t('settings.language')}
            values={LANGUAGES}
            value={settings.language}
            formatValue={(language) => t(`settings.languageName.${language}`)}
            onChange={(language) => saveSettings({ language })}
          />
        </ListGroup>
      </Section>
      <Section title={t('common.appName')}>
        <ListGroup>
          <ListRow
            icon="infinite-outline"
            title={t('settings.pro')}
            value={
              isPro ? t('settings.proActive') : t('settings.exportsLeft', { count: remainingExportCount })
            }
            onPress={() => router.navigate('/pro')}
          />
          <ListRow
            icon="help-circle-outline"
            title={t('info.help.title')}
            onPress={() => router.navigate('/settings/help')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('info.privacy.title')}
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('info.about.title')}
            value={services.adapters.device.appVersion}
            onPress={() => router.navigate('/settings/about')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
