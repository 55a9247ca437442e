import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return createFormatters(t);
}
