import { type AppSettings, appSettingsSchema, DEFAULT_APP_SETTINGS } from '@/mobile/domain/app-settings'
import type { KeyValueStorage } from '@/mobile/ports/key-value-storage'

const SETTINGS_KEY = 'app-settings'

/** A setting that the stored value lacks, because a later version added it, takes its default. */
export async function readAppSettings(storage: KeyValueStorage): Promise<AppSettings> {
  const storedValue = await storage.getItem(SETTINGS_KEY)
  if (storedValue === null) return DEFAULT_APP_SETTINGS
  return appSettingsSchema.parse({ ...DEFAULT_APP_SETTINGS, ...JSON.parse(storedValue) })
}

export function writeAppSettings(storage: KeyValueStorage, settings: AppSettings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings))
}
