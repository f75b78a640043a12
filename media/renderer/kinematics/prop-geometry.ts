import { Box3, Vector3 } from 'three'

import type { Prop } from '@/media/renderer/authoring/types'
import { BAR, BENCH } from '@/media/renderer/dimensions'

export type FixedProp = Extract<Prop, { kind: 'wall' | 'bench' | 'bar' }>

export function isFixedProp(prop: Prop): prop is FixedProp {
  return prop.kind === 'wall' || prop.kind === 'bench' || prop.kind === 'bar'
}

export function getBenchPad({ axis, x, z }: Extract<Prop, { kind: 'bench' }>): Box3 {
  const size = new Vector3(BENCH.width, BENCH.padThickness, BENCH.width)
  size[axis] = BENCH.length
  return new Box3().setFromCenterAndSize(new Vector3(x, BENCH.height - BENCH.padThickness / 2, z), size)
}

/** Returns the distance from `point` to the surface of `prop`, which is at most 0 inside it. */
export function getPropDistance(prop: FixedProp, point: Vector3): number {
  switch (prop.kind) {
    case 'wall':
      return (prop.position - point[prop.axis]) * Math.sign(prop.position)
    case 'bench': {
      const pad = getBenchPad(prop)
      return pad.containsPoint(point) ? point.y - BENCH.height : pad.distanceToPoint(point)
    }
    case 'bar':
      return Math.hypot(point.y - BAR.height, point.z) - BAR.radius
  }
}
