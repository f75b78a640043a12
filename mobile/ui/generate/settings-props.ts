import type { GeneratorSettings } from '@/mobile/domain/generator-settings'

/** The props of each group of inputs on the Generate screen. */
export type SettingsProps = {
  settings: GeneratorSettings
  onChange: (changes: Partial<GeneratorSettings>) => void
}
