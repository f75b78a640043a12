const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const RESOURCE_NAME = 'data_extraction_rules'
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
const EXCLUSIONS = DOMAINS.map(domain => `    <exclude domain="${domain}" path="." />`).join('\n')

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`

/** From Android 12, `allowBackup: false` leaves device-to-device transfer on. These rules exclude all data from it. */
module.exports = function withDataExtractionRules(config) {
  const configWithAttribute = withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`
    return modConfig
  })

  return withDangerousMod(configWithAttribute, [
    'android',
    async modConfig => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await mkdir(xmlDirectory, { recursive: true })
      await writeFile(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RULES_XML)
      return modConfig
    },
  ])
}
