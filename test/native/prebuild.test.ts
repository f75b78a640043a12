import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import plist from '@expo/plist'
import { difference, uniq } from 'es-toolkit'
import { AndroidConfig, XML } from 'expo/config-plugins.js'
import { afterAll, describe, expect, it } from 'vitest'

import packageLock from '@/package-lock.json'
import { APPLE_TEAM_ID, createPrebuiltProject, REPOSITORY_DIRECTORY } from '@/test/native/prebuilt-project'

const project = await createPrebuiltProject()
afterAll(project.remove)

async function readPlist(relativePath: string) {
  return plist.parse(await project.readFile(relativePath))
}

describe('iOS', () => {
  it.each([
    ['app', 'ios/Freshreps/Freshreps.entitlements'],
    ['watch', 'ios/.targets/FreshrepsWatch/generated.entitlements'],
  ])('entitles the %s target to HealthKit and nothing else', async (_target, entitlementsPath) => {
    expect(await readPlist(entitlementsPath)).toEqual({ 'com.apple.developer.healthkit': true })
  })

  it.each([
    ['app', 'ios/Freshreps/Info.plist'],
    ['watch', 'targets/watch/Info.plist'],
  ])('gives the %s target usage descriptions for health only', async (_target, infoPath) => {
    const entries = Object.entries(await readPlist(infoPath))
    expect(Object.fromEntries(entries.filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
      NSHealthShareUsageDescription: expect.stringContaining('heart rate'),
      NSHealthUpdateUsageDescription: expect.stringContaining('workouts'),
    })
  })

  it('declares no background mode for the app', async () => {
    expect(await readPlist('ios/Freshreps/Info.plist')).not.toHaveProperty('UIBackgroundModes')
  })

  it('lets the watch process a workout in the background', async () => {
    expect((await readPlist('targets/watch/Info.plist')).WKBackgroundModes).toContain('workout-processing')
  })

  it('embeds the watch target as the companion of the app', async () => {
    const xcodeProject = await project.readFile('ios/Freshreps.xcodeproj/project.pbxproj')
    expect(xcodeProject).toContain('FreshrepsWatch.app in Embed Watch Content')
    expect(xcodeProject).toContain('PRODUCT_BUNDLE_IDENTIFIER = app.freshreps.watchkitapp;')
    expect(xcodeProject).toContain('INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.freshreps;')
  })

  it('signs the debug and release builds of both targets with APPLE_TEAM_ID', async () => {
    const xcodeProject = await project.readFile('ios/Freshreps.xcodeproj/project.pbxproj')
    expect(xcodeProject.match(/(?<=DEVELOPMENT_TEAM = )\w+/g)).toEqual(Array(4).fill(APPLE_TEAM_ID))
  })

  it('links the WatchConnectivity module', async () => {
    expect(await project.resolveModules('apple')).toContainEqual(
      expect.objectContaining({ packageName: 'watch-connectivity' }),
    )
  })

  it('links the subscriber that excludes the data from backups', async () => {
    expect(await project.resolveModules('apple')).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionAppDelegateSubscriber'] }),
    )
  })
})

describe('Android', () => {
  const appManifestPath = path.join(project.directory, 'android/app/src/main/AndroidManifest.xml')
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest

  /** The source manifests of the production dependencies, which Gradle merges into the app's manifest. */
  function listLibraryManifestPaths() {
    return Object.entries(packageLock.packages)
      .filter(([, lockEntry]) => !('dev' in lockEntry))
      .map(([packagePath]) => path.join(REPOSITORY_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
  }

  async function listMergedPermissions() {
    const manifests = await Promise.all([appManifestPath, ...listLibraryManifestPaths()].map(readAndroidManifestAsync))
    const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $)
    const removedPermissions = permissions.filter(permission => permission['tools:node'] === 'remove')
    return difference(
      uniq(permissions.map(permission => permission['android:name'])),
      removedPermissions.map(permission => permission['android:name']),
    )
  }

  it('requests no microphone, location, storage or health read permission, also through libraries', async () => {
    expect((await listMergedPermissions()).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      'android.permission.health.WRITE_EXERCISE',
    ])
  })

  it('disables backups and references the data extraction rules', async () => {
    expect(getMainApplicationOrThrow(await readAndroidManifestAsync(appManifestPath)).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  it.each(['cloud-backup', 'device-transfer'])('excludes every data domain from %s', async section => {
    const rules = await XML.parseXMLAsync(
      await project.readFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    )
    expect(rules['data-extraction-rules'][section][0].exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ $: { domain, path: '.' } })),
    )
  })

  it('sets the minimum SDK version that Health Connect requires', async () => {
    expect(await project.readFile('android/gradle.properties')).toContain('android.minSdkVersion=26')
  })

  it.each(['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', 'android.intent.action.VIEW_PERMISSION_USAGE'])(
    'declares the privacy policy intent %s',
    action => {
      expect(readFileSync(appManifestPath, 'utf8')).toContain(`<action android:name="${action}"/>`)
    },
  )

  it('links the listener that converts the privacy policy intent', async () => {
    expect(await project.resolveModules('android')).toContainEqual(
      expect.objectContaining({
        projects: [expect.objectContaining({ packages: ['app.freshreps.healthrationale.HealthRationalePackage'] })],
      }),
    )
  })
})
