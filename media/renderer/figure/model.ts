import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { deserialize, serialize } from 'node:v8'

import { mapValues } from 'es-toolkit'

import { createDistanceGrid, type DistanceGrid } from '@/media/renderer/figure/distance-grid'
import { type Shape, type ShapeName, SHAPES } from '@/media/renderer/figure/shapes'
import { extractSurface, mapVertices, type Mesh } from '@/media/renderer/figure/surface-nets'
import { CACHE_DIRECTORY, hashContent, writeFileAtomically } from '@/media/renderer/files'
import { clamp } from '@/media/renderer/math'

interface PartModel {
  mesh: Mesh
  grid: DistanceGrid
  /** For each vertex, the fraction of ambient light that the part's own creases let through. */
  exposure: Float32Array
  material: Float32Array
}

export type FigureModel = Record<ShapeName, PartModel>

const MODEL_SOURCES = ['distance-fields.ts', 'distance-grid.ts', 'model.ts', 'shapes.ts', 'surface-nets.ts']
const CREASE_PROBE_DISTANCE = 1.6

function buildPart(shape: Shape): PartModel {
  const grid = createDistanceGrid(shape)
  const mesh = extractSurface(grid)
  const exposure = mapVertices(mesh, (position, normal) => {
    const { x, y, z } = position.addScaledVector(normal, CREASE_PROBE_DISTANCE)
    return 0.5 + 0.5 * clamp(shape.field(x, y, z) / CREASE_PROBE_DISTANCE, 0, 1)
  })
  return { mesh, grid, exposure, material: mapVertices(mesh, ({ x, y, z }) => shape.material(x, y, z)) }
}

/** Meshing takes seconds, so the result is cached under the hash of the sources that determine it. */
export async function loadFigureModel(): Promise<FigureModel> {
  const sources = await Promise.all(MODEL_SOURCES.map(name => readFile(path.join(import.meta.dirname, name), 'utf8')))
  const cachePath = path.join(CACHE_DIRECTORY, `figure-${hashContent(sources)}.bin`)
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath)) as FigureModel
  const model = mapValues(SHAPES, buildPart)
  await writeFileAtomically(cachePath, serialize(model))
  return model
}
