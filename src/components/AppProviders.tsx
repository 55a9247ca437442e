import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ThemeProvider } from '../contexts/ThemeContext';
import { useAdapters } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { createI18n, resolveLanguage } from '../i18n';

/** Applies the theme and language settings. It works before the database is open. */
export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const { device } = useAdapters();
  const settings = useSettings();
  const language = resolveLanguage(settings.language, device.getLanguageTags());
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode={settings.themeMode}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
