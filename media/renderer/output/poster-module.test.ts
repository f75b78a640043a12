import { expect, test } from 'vitest'

import { createPosterModule } from '@/media/renderer/output/poster-module'

test('imports each poster under a valid identifier and maps its id to it', async () => {
  const source = await createPosterModule(['squat', '90-90-hip-switches'])
  expect(source).toContain("import poster9090HipSwitches from '@/assets/posters/90-90-hip-switches.webp'")
  expect(source).toContain("'90-90-hip-switches': poster9090HipSwitches,")
})
