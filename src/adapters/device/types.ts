export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Device {
  formFactor: 'phone' | 'tablet';
  appVersion: string;
  createUuid(): string;
  /** The user's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
