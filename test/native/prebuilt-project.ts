import { execFile } from 'node:child_process'
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..')
export const APPLE_TEAM_ID = 'ABCDE12345'

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/branding', 'modules', 'plugins', 'targets/watch']

const ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_VIDEO_BASE_URL: 'https://videos.example',
  APPLE_TEAM_ID,
}

/** Runs `expo prebuild` in a temporary copy. It needs no network, because the template is in the expo package. */
export async function createPrebuiltProject() {
  const directory = await mkdtemp(path.join(tmpdir(), 'freshreps-prebuild-'))
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(REPOSITORY_DIRECTORY, input), path.join(directory, input), { recursive: true })
  }
  await symlink(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'), 'junction')

  const runExpoScript = (script: string, args: string[]) =>
    promisify(execFile)(process.execPath, [`node_modules/expo/bin/${script}`, ...args], {
      cwd: directory,
      env: ENVIRONMENT,
    })
  await runExpoScript('cli', ['prebuild', '--no-install'])

  return {
    directory,
    readFile: (relativePath: string) => readFile(path.join(directory, relativePath), 'utf8'),
    /** Returns the Expo modules that the native build links for `platform`. */
    async resolveModules(platform: 'apple' | 'android') {
      const { stdout } = await runExpoScript('autolinking', ['resolve', '--platform', platform, '--json'])
      return JSON.parse(stdout).modules
    },
    remove: () => rm(directory, { recursive: true }),
  }
}
