import type { Settings } from '../domain/settings';
import { saveSettings } from '../storage/settingsRepository';
import type { ServiceContext } from './core/serviceContext';
import { recordMarkingContext } from './marking/markingContext';

export interface SettingsService {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsService({ clock, stores, commit }: ServiceContext): SettingsService {
  return {
    async updateSettings(changes) {
      await commit(async (sql) => {
        await saveSettings(sql, changes);
        await recordMarkingContext(sql, clock.getNowMs());
      });
      stores.settings.setState(changes);
    },
  };
}
