import { z } from 'zod'

export const MAX_NAME_LENGTH = 60

/** The name of a routine or custom exercise. Length is counted in code points, so an emoji counts as one. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(name => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)

/** Two names are duplicates when their keys are equal. The key ignores letter case and normalization form. */
export function getNameKey(name: string): string {
  return name.trim().toUpperCase().toLowerCase().normalize('NFC')
}
