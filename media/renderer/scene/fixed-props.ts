import { Box3, Vector3 } from 'three'

import type { Prop, Vector } from '@/media/renderer/authoring/types'
import { BAR, BENCH } from '@/media/renderer/dimensions'
import type { Sphere } from '@/media/renderer/kinematics/extremities'
import { getBenchPad } from '@/media/renderer/kinematics/prop-geometry'
import { createVector } from '@/media/renderer/math'
import { COLORS, type Drawable } from '@/media/renderer/scene/drawable'
import { createBox, createCylinder } from '@/media/renderer/scene/primitives'

const WALL = { thickness: 3, minimumHeight: 100, minimumWidth: 90, margin: 14 }
const POST_RADIUS = 2.2
const BENCH_LEG_INSET = 14

function createWall({ axis, position }: Extract<Prop, { kind: 'wall' }>, bodyBounds: Box3): Drawable {
  const size = bodyBounds
    .getSize(new Vector3())
    .addScalar(2 * WALL.margin)
    .max(new Vector3().setScalar(WALL.minimumWidth))
  const box = new Box3().setFromCenterAndSize(bodyBounds.getCenter(new Vector3()), size)
  const backPosition = position + WALL.thickness * Math.sign(position)
  box.min[axis] = Math.min(position, backPosition)
  box.max[axis] = Math.max(position, backPosition)
  box.min.y = 0
  box.max.y = Math.max(WALL.minimumHeight, bodyBounds.max.y + WALL.margin)
  return createBox(box, COLORS.wall)
}

function createBench(bench: Extract<Prop, { kind: 'bench' }>): Drawable[] {
  const pad = getBenchPad(bench)
  const legs = [-1, 1].flatMap(direction => {
    const base = new Vector3(bench.x, 0, bench.z)
    base[bench.axis] += direction * (BENCH.length / 2 - BENCH_LEG_INSET)
    const footSize = new Vector3(BENCH.width, 4, BENCH.width)
    footSize[bench.axis] = 6
    return [
      createBox(
        new Box3().setFromCenterAndSize(base.clone().setY(pad.min.y / 2), new Vector3(5, pad.min.y, 5)),
        COLORS.frame,
      ),
      createBox(new Box3().setFromCenterAndSize(base.clone().setY(2), footSize), COLORS.frame),
    ]
  })
  return [createBox(pad, COLORS.padding), ...legs]
}

/** The bar hangs from two brackets, because uprights would hide the figure from the side. */
function createBar(): Drawable[] {
  const getEnd = (sideSign: number): Vector3 => new Vector3((sideSign * BAR.length) / 2, BAR.height, 0)
  const brackets = [-1, 1].map(sideSign =>
    createCylinder(
      getEnd(sideSign).setY(BAR.height - 3),
      getEnd(sideSign).setY(BAR.height + 14),
      POST_RADIUS,
      COLORS.frame,
    ),
  )
  return [createCylinder(getEnd(-1), getEnd(1), BAR.radius, COLORS.steel), ...brackets]
}

/** An anchor above the floor is drawn on a post. */
function createAnchor(anchor: Vector): Drawable {
  const position = createVector(anchor)
  return createCylinder(position.clone().setY(0), position.clone().setY(position.y + 6), POST_RADIUS, COLORS.frame)
}

/** Returns the props, or parts of props, that do not move. `body` covers the whole movement. */
export function createFixedProps(props: readonly Prop[], body: Sphere[]): Drawable[] {
  return props.flatMap(prop => {
    switch (prop.kind) {
      case 'wall':
        return [createWall(prop, new Box3().setFromPoints(body.map(({ center }) => center)))]
      case 'bench':
        return createBench(prop)
      case 'bar':
        return createBar()
      case 'band':
        return prop.path.filter(point => typeof point !== 'string').map(createAnchor)
      case 'dumbbells':
        return []
    }
  })
}
