import { exportNativeBundles } from '@/scripts/export-native-bundles'

const ENTRY_PATH = '/mobile/index.ts'
const FORBIDDEN_PATH = /^\/(dev|test|media|bench|scripts)\//

for (const { platform, byteCount, sourcePaths } of exportNativeBundles()) {
  // Without this, a change in the format of source paths would make the next check pass for any bundle.
  if (!sourcePaths.includes(ENTRY_PATH)) throw new Error(`The ${platform} source map does not list ${ENTRY_PATH}.`)

  const forbiddenPaths = sourcePaths.filter(path => FORBIDDEN_PATH.test(path))
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${forbiddenPaths.join(', ')}.`)
  }
  console.log(`${platform}: ${byteCount} bytes, ${sourcePaths.length} modules, no development code`)
}
