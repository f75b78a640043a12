import { range } from 'es-toolkit'
import { Box3, Vector3 } from 'three'

import type { Animation, CameraAngle, Prop } from '@/media/renderer/authoring/types'
import { createFigure, type Figure, poseFigure } from '@/media/renderer/figure/figure'
import type { FigureModel } from '@/media/renderer/figure/model'
import { getBodySpheres } from '@/media/renderer/kinematics/body-spheres'
import type { Sphere } from '@/media/renderer/kinematics/extremities'
import type { MotionSample } from '@/media/renderer/kinematics/motion'
import { type Camera, fitCamera } from '@/media/renderer/scene/camera'
import type { Drawable } from '@/media/renderer/scene/drawable'
import { createFixedProps } from '@/media/renderer/scene/fixed-props'
import { createHeldProps } from '@/media/renderer/scene/held-props'
import { fadeBorder, type Image } from '@/media/renderer/scene/image'
import { lightVertices, packOccluders } from '@/media/renderer/scene/lighting'
import { createMatView, drawMat, getMatBounds, type MatView } from '@/media/renderer/scene/mat'
import { createSampleBuffer, rasterize, type SampleBuffer } from '@/media/renderer/scene/rasterizer'
import { shadeSamples } from '@/media/renderer/scene/shading'

export interface Scene {
  figure: Figure
  props: readonly Prop[]
  fixedProps: Drawable[]
  camera: Camera
  isCloseUp: boolean
  mat: MatView
  samples: SampleBuffer
}

interface Framing {
  /** The poses that must fit in the image. */
  poses: MotionSample[]
  size: number
  angle: CameraAngle
  /** Lets the mat fall outside the image. */
  canOmitMat?: boolean
}

/** Fraction of the image that the figure and its props span. */
const FILL = 0.9

/** The framing includes this much of the mat in front of the lowest contact. */
const MAT_ALLOWANCE = 9

/** Smaller spheres shade only the mat, because each occluder costs time at every vertex. */
const MINIMUM_OCCLUDER_RADIUS = 3.7

function getBoundingCorners({ mesh }: Drawable): Sphere[] {
  const { min, max } = new Box3().setFromArray(mesh.positions)
  return range(8).map(corner => ({
    center: new Vector3(corner & 1 ? max.x : min.x, corner & 2 ? max.y : min.y, corner & 4 ? max.z : min.z),
    radius: 0,
  }))
}

export function createScene(model: FigureModel, animation: Animation, framing: Framing): Scene {
  const { poses, size, angle, canOmitMat } = framing
  const { props = [] } = animation
  const body = poses.flatMap(({ skeleton }) => getBodySpheres(skeleton))
  const fixedProps = createFixedProps(props, body)
  const propCorners = [...fixedProps, ...poses.flatMap(({ skeleton }) => createHeldProps(props, skeleton))].flatMap(
    getBoundingCorners,
  )
  const matBounds = getMatBounds([...body, ...propCorners.filter(({ center }) => center.y < 1)], props)
  const matCenter = new Vector3(
    (matBounds.min.x + matBounds.max.x) / 2,
    -MAT_ALLOWANCE,
    (matBounds.min.y + matBounds.max.y) / 2,
  )
  const matPoints = canOmitMat ? [] : [{ center: matCenter, radius: 0 }]
  const camera = fitCamera(angle, [...body, ...propCorners, ...matPoints], FILL)
  return {
    figure: createFigure(model, animation.muscles),
    props,
    fixedProps,
    camera,
    isCloseUp: angle.closeUp !== undefined,
    mat: createMatView(matBounds, camera, size),
    samples: createSampleBuffer(size),
  }
}

export function renderFrame(scene: Scene, { skeleton, breath }: MotionSample): Image {
  const { figure, props, fixedProps, camera, isCloseUp, mat, samples } = scene
  const spheres = getBodySpheres(skeleton)
  const occluders = packOccluders(spheres.filter(({ radius }) => radius >= MINIMUM_OCCLUDER_RADIUS))
  const drawables = [...poseFigure(figure, skeleton, breath), ...createHeldProps(props, skeleton), ...fixedProps]
  const layers = rasterize(samples, drawables, camera).map(layer => ({
    ...layer,
    lights: lightVertices(layer, camera, occluders),
  }))
  const image = drawMat(mat, packOccluders(spheres))
  shadeSamples(image, samples, layers)
  if (isCloseUp) fadeBorder(image)
  return image
}
