import { execSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const PLATFORMS = ['ios', 'android'] as const

type NativePlatform = (typeof PLATFORMS)[number]
type ExportMetadata = { fileMetadata: Record<NativePlatform, { bundle: string }> }

export type NativeBundle = {
  platform: NativePlatform
  /** Size of the Hermes bytecode. */
  byteCount: number
  /** The bundled modules, as paths that start with `/` at the project root. */
  sourcePaths: string[]
}

/** Exports the production bundles to a temporary directory and describes them. */
export function exportNativeBundles(): NativeBundle[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'freshreps-export-'))
  try {
    execSync(`npm exec -- expo export --source-maps --output-dir "${outputDirectory}"`, {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_VIDEO_BASE_URL: 'https://videos.example' },
    })
    const metadata: ExportMetadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'))
    return PLATFORMS.map(platform => {
      const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle)
      const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
      return { platform, byteCount: statSync(bundlePath).size, sourcePaths: sourceMap.sources }
    })
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}
