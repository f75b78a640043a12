import { Vector3 } from 'three'

import type { Vector } from '@/media/renderer/authoring/types'
import type { Shape } from '@/media/renderer/figure/shapes'
import { lerp, readFloat } from '@/media/renderer/math'

/** Samples of a distance field, with x varying fastest. */
export interface DistanceGrid {
  origin: Vector
  size: Vector
  cellSize: number
  distances: Float32Array
}

const OUTSIDE_DISTANCE = 100

export function createDistanceGrid({ field, bounds: [origin, maximum], cellSize }: Shape): DistanceGrid {
  const countSamples = (axis: 0 | 1 | 2): number => Math.ceil((maximum[axis] - origin[axis]) / cellSize) + 1
  const size = [countSamples(0), countSamples(1), countSamples(2)] as const
  const grid = { origin, size, cellSize, distances: new Float32Array(size[0] * size[1] * size[2]) }
  grid.distances.forEach((_, index) => {
    const { x, y, z } = getSamplePosition(grid, index)
    grid.distances[index] = field(x, y, z)
  })
  return grid
}

export function getSamplePosition({ origin, size, cellSize }: DistanceGrid, index: number): Vector3 {
  return new Vector3(
    origin[0] + cellSize * (index % size[0]),
    origin[1] + cellSize * (Math.floor(index / size[0]) % size[1]),
    origin[2] + cellSize * Math.floor(index / (size[0] * size[1])),
  )
}

function interpolateRow(distances: Float32Array, index: number, weight: number): number {
  return lerp(readFloat(distances, index), readFloat(distances, index + 1), weight)
}

/** Trilinear interpolation. */
export function sampleGrid(
  { origin, size, cellSize, distances }: DistanceGrid,
  x: number,
  y: number,
  z: number,
): number {
  const gridX = (x - origin[0]) / cellSize
  const gridY = (y - origin[1]) / cellSize
  const gridZ = (z - origin[2]) / cellSize
  if (gridX < 0 || gridY < 0 || gridZ < 0) return OUTSIDE_DISTANCE
  if (gridX >= size[0] - 1 || gridY >= size[1] - 1 || gridZ >= size[2] - 1) return OUTSIDE_DISTANCE
  const cellX = Math.floor(gridX)
  const cellY = Math.floor(gridY)
  const cellZ = Math.floor(gridZ)
  const near = cellX + size[0] * (cellY + size[1] * cellZ)
  const far = near + size[0] * size[1]
  const weightX = gridX - cellX
  return lerp(
    lerp(interpolateRow(distances, near, weightX), interpolateRow(distances, near + size[0], weightX), gridY - cellY),
    lerp(interpolateRow(distances, far, weightX), interpolateRow(distances, far + size[0], weightX), gridY - cellY),
    gridZ - cellZ,
  )
}

/** Writes the unit gradient at `point` to `output`. */
export function sampleGridNormal(grid: DistanceGrid, { x, y, z }: Vector3, output: Vector3): Vector3 {
  const step = grid.cellSize / 2
  output.x = sampleGrid(grid, x + step, y, z) - sampleGrid(grid, x - step, y, z)
  output.y = sampleGrid(grid, x, y + step, z) - sampleGrid(grid, x, y - step, z)
  output.z = sampleGrid(grid, x, y, z + step) - sampleGrid(grid, x, y, z - step)
  return output.normalize()
}
