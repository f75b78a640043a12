import { Vector3 } from 'three'

import { type DistanceGrid, getSamplePosition, sampleGridNormal } from '@/media/renderer/figure/distance-grid'
import { getCyclicItem, readFloat, readVector } from '@/media/renderer/math'

/** Triangles are counterclockwise when seen from outside. */
export interface Mesh {
  positions: Float32Array
  normals: Float32Array
  indices: Int32Array
}

/** Meshes the zero level of `grid`: a vertex in each cell that the surface crosses, and a quad for each crossed edge. */
export function extractSurface(grid: DistanceGrid): Mesh {
  const { size, distances } = grid
  const strides = [1, size[0], size[0] * size[1]]
  const vertices = new Map<number, { index: number; sum: Vector3; crossingCount: number }>()
  const addCrossing = (cell: number, crossing: Vector3): number => {
    const vertex = vertices.get(cell) ?? { index: vertices.size, sum: new Vector3(), crossingCount: 0 }
    vertices.set(cell, vertex)
    vertex.sum.add(crossing)
    vertex.crossingCount++
    return vertex.index
  }

  const indices: number[] = []
  strides.forEach((stride, axis) => {
    const firstStride = getCyclicItem(strides, axis + 1)
    const secondStride = getCyclicItem(strides, axis + 2)
    for (let sample = 0; sample + stride < distances.length; sample++) {
      const start = readFloat(distances, sample)
      const end = readFloat(distances, sample + stride)
      if (start < 0 === end < 0) continue
      const crossing = getSamplePosition(grid, sample).lerp(
        getSamplePosition(grid, sample + stride),
        start / (start - end),
      )
      const cells = [sample, sample - firstStride, sample - firstStride - secondStride, sample - secondStride]
      const quad = cells.map(cell => addCrossing(cell, crossing))
      const corners = start < 0 ? [0, 1, 2, 0, 2, 3] : [0, 2, 1, 0, 3, 2]
      indices.push(...corners.map(corner => getCyclicItem(quad, corner)))
    }
  })

  const points = [...vertices.values()].map(({ sum, crossingCount }) => sum.divideScalar(crossingCount))
  return {
    positions: new Float32Array(points.flatMap(point => point.toArray())),
    normals: new Float32Array(points.flatMap(point => sampleGridNormal(grid, point, new Vector3()).toArray())),
    indices: new Int32Array(indices),
  }
}

export function mapVertices(
  { positions, normals }: Mesh,
  getValue: (position: Vector3, normal: Vector3, index: number) => number,
): Float32Array {
  const position = new Vector3()
  const normal = new Vector3()
  return new Float32Array(positions.length / 3).map((_, index) =>
    getValue(readVector(positions, index * 3, position), readVector(normals, index * 3, normal), index),
  )
}
