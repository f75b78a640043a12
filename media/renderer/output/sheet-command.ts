import type { Animation, CameraAngle } from '@/media/renderer/authoring/types'
import { checkAnimation } from '@/media/renderer/checks/check-animation'
import { FRAME_RATE } from '@/media/renderer/dimensions'
import { type FigureModel, loadFigureModel } from '@/media/renderer/figure/model'
import { createMotion, type Motion, sampleMotion, type SolvedKeyframe } from '@/media/renderer/kinematics/motion'
import { loadAnimations } from '@/media/renderer/load-animations'
import { RADIANS_PER_DEGREE, type Transform } from '@/media/renderer/math'
import { getPosterSegment } from '@/media/renderer/output/poster'
import { type Block, type Cell, CELL_SIZE, COLUMN_COUNT, writeSheet } from '@/media/renderer/output/sheet-layout'
import { createScene, renderFrame } from '@/media/renderer/scene/scene'
import { builtInExercises } from '@/mobile/catalog'
import { splitCues } from '@/mobile/domain/exercise'

interface SheetOptions {
  outputPath: string
  hasTransitions: boolean
  hasJointReport: boolean
}

/** Returns the keyframes and, if requested or if there is only one, the midpoints of their transitions. */
function selectFrames(
  animation: Animation,
  motion: Motion,
  hasTransitions: boolean,
): { frame: number; label: string }[] {
  const segments = motion.segments.slice(0, animation.keyframes.length)
  const hasMidpoints = motion.segments.length > 1 && (hasTransitions || segments.length === 1)
  const stride = segments.length >= 2 * COLUMN_COUNT && !hasTransitions ? 3 : 1
  return segments
    .filter(({ index }) => index % stride === 0)
    .flatMap(({ index, startFrame, span }) => {
      const keyframe = { frame: startFrame, label: `${index}` }
      const midpoint = {
        frame: startFrame + span.start.goal.holdFrameCount + span.finish.goal.transitionFrameCount / 2,
        label: `${index}→`,
      }
      return hasMidpoints ? [keyframe, midpoint] : [keyframe]
    })
}

function getSecondAngle({ azimuth }: CameraAngle): CameraAngle {
  const isSideView = Math.abs(Math.sin(azimuth * RADIANS_PER_DEGREE)) > 0.7
  return isSideView ? { azimuth: 10, elevation: 25 } : { azimuth: 90, elevation: 5 }
}

function renderCells(model: FigureModel, animation: Animation, motion: Motion, hasTransitions: boolean): Cell[] {
  const frames = selectFrames(animation, motion, hasTransitions).map(({ frame, label }) => ({
    pose: sampleMotion(motion, frame),
    label,
  }))
  const scene = createScene(model, animation, {
    poses: frames.map(({ pose }) => pose),
    size: CELL_SIZE,
    angle: animation.camera,
  })
  const cells = frames.map(({ pose, label }) => ({ image: renderFrame(scene, pose), label }))
  if (cells.length % COLUMN_COUNT === 0) return cells
  const posterSegment = getPosterSegment(animation, motion)
  const posterPose = sampleMotion(motion, posterSegment.startFrame)
  const angle = getSecondAngle(animation.camera)
  const withoutWalls = { ...animation, props: animation.props?.filter(({ kind }) => kind !== 'wall') }
  const secondScene = createScene(model, withoutWalls, { poses: [posterPose], size: CELL_SIZE, angle })
  return [...cells, { image: renderFrame(secondScene, posterPose), label: `${posterSegment.index} (poster)` }]
}

function describeJoints({ torso, skeleton }: SolvedKeyframe): string {
  const formatPosition = ({ position }: Transform): string => `[${position.toArray().map(Math.round).join(',')}]`
  const limbs = Object.entries(skeleton.limbs).map(
    ([name, { upper, lower, end, bend }]) =>
      `${name} ${[upper, lower, end].map(formatPosition).join('')} bend ${Math.round(bend)}`,
  )
  const spine = `pelvis ${formatPosition(skeleton.spine.pelvis)} pitch ${Math.round(torso.pitch)}, head ${formatPosition(skeleton.spine.head)}`
  return [spine, ...limbs].join('; ')
}

function reviewAnimation(model: FigureModel, animation: Animation, options: SheetOptions): Block {
  const exercise = builtInExercises.find(({ id }) => id === animation.id)
  const faults = [...(exercise ? [] : ['The id is not in the catalog.']), ...checkAnimation(animation)]
  const motion = createMotion(animation)
  console.log([`${faults.length > 0 ? 'FAIL' : 'ok'} ${animation.id}`, ...faults].join('\n  '))
  if (options.hasJointReport) {
    motion.keyframes
      .slice(0, animation.keyframes.length)
      .forEach((keyframe, index) => console.log(`  ${index}: ${describeJoints(keyframe)}`))
  }
  const tags = [
    animation.id,
    `${(motion.frameCount / FRAME_RATE).toFixed(1)} s`,
    animation.isAlternating && 'alternating',
    exercise?.isPerSide && 'per side',
  ]
  return {
    title: [exercise?.name, ...tags].filter(Boolean).join(' · '),
    cues: exercise ? splitCues(exercise) : [],
    isFailing: faults.length > 0,
    cells: renderCells(model, animation, motion, options.hasTransitions),
  }
}

/** Prints the check results and draws the key poses. */
export async function runSheetCommand(selectors: string[], options: SheetOptions): Promise<void> {
  const model = await loadFigureModel()
  const animations = await loadAnimations(selectors)
  await writeSheet(
    animations.map(animation => reviewAnimation(model, animation, options)),
    options.outputPath,
  )
}
