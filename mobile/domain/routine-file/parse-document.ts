import { attempt } from 'es-toolkit'
import { z } from 'zod'

export type RejectionReason =
  'not_routine_file' | 'newer_version' | 'damaged' | 'unknown_exercise' | 'out_of_range' | 'too_large'

export type Rejection = { ok: false; reason: RejectionReason }

/** A kind of JSON file. `schema` validates everything except the `format` and `version` keys. */
export type FileFormat<Content> = { name: string; version: number; maxByteCount: number; schema: z.ZodType<Content> }

const MAX_NESTING_DEPTH = 32
/** Matches invalid JSON that began as one of the app's files, such as a truncated one. */
const DAMAGED_FILE_PATTERN = /^\{.*(routine|backup)/s

const headerSchema = z.object({ format: z.string(), version: z.unknown().optional() })

export function rejectFile(reason: RejectionReason): Rejection {
  return { ok: false, reason }
}

export function exceedsByteCount(text: string, maxByteCount: number): boolean {
  // UTF-8 takes 1 to 3 bytes for each UTF-16 code unit, so the length decides most cases without encoding.
  if (text.length > maxByteCount) return true
  return text.length * 3 > maxByteCount && new TextEncoder().encode(text).length > maxByteCount
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false
  return maxDepth === 0 || Object.values(value).some(child => exceedsDepth(child, maxDepth - 1))
}

function isCountIssue(issue: z.core.$ZodIssue): boolean {
  return issue.code === 'too_big' && issue.origin === 'array'
}

/** Zod reports a missing enum key as an `invalid_value` too, with an undefined `input`. */
function isRangeIssue(issue: z.core.$ZodIssue): boolean {
  return ['too_big', 'too_small', 'invalid_value', 'custom'].includes(issue.code) && issue.input !== undefined
}

/** Validates the size, syntax, header and content of `text`, in that order. Never throws. */
export function parseDocument<Content>(
  text: string,
  format: FileFormat<Content>,
): { ok: true; content: Content } | Rejection {
  if (exceedsByteCount(text, format.maxByteCount)) return rejectFile('too_large')

  // `trim` also removes a byte order mark.
  const json = text.trim()
  const [syntaxError, document] = attempt<unknown, Error>(() => JSON.parse(json))
  if (syntaxError) return rejectFile(DAMAGED_FILE_PATTERN.test(json) ? 'damaged' : 'not_routine_file')

  const header = headerSchema.safeParse(document).data
  if (header?.format !== format.name) return rejectFile('not_routine_file')
  if (typeof header.version === 'number' && header.version > format.version) return rejectFile('newer_version')
  if (header.version !== format.version || exceedsDepth(document, MAX_NESTING_DEPTH)) return rejectFile('damaged')

  const result = format.schema.safeParse(document, { reportInput: true })
  if (result.success) return { ok: true, content: result.data }
  if (result.error.issues.some(isCountIssue)) return rejectFile('too_large')
  return rejectFile(result.error.issues.every(isRangeIssue) ? 'out_of_range' : 'damaged')
}
