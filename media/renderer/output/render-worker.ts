import type { Animation } from '@/media/renderer/authoring/types'
import { loadFigureModel } from '@/media/renderer/figure/model'
import { createFileAtomically, getClipPath, getPosterPath, writeFileAtomically } from '@/media/renderer/files'
import { createMotion } from '@/media/renderer/kinematics/motion'
import { writeClip } from '@/media/renderer/output/clip'
import { encodePoster } from '@/media/renderer/output/poster'

const model = await loadFigureModel()

export default async function renderAnimation(animation: Animation): Promise<void> {
  const motion = createMotion(animation)
  await createFileAtomically(getClipPath(animation.id), temporaryPath =>
    writeClip(model, animation, motion, temporaryPath),
  )
  await writeFileAtomically(getPosterPath(animation.id), await encodePoster(model, animation, motion))
}
