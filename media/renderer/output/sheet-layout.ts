import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import { chunk, escape, sumBy } from 'es-toolkit'
import sharp, { type OverlayOptions } from 'sharp'

import { createSharpImage } from '@/media/renderer/output/poster'
import type { Image } from '@/media/renderer/scene/image'

export interface Cell {
  image: Image
  label: string
}

/** The cells of one exercise under a heading. */
export interface Block {
  title: string
  cues: string[]
  isFailing: boolean
  cells: Cell[]
}

export const CELL_SIZE = 250
export const COLUMN_COUNT = 6

const HEADER_HEIGHT = 52
const ROW_HEIGHT = HEADER_HEIGHT + CELL_SIZE
const ROWS_PER_PAGE = 4

/** A block takes half a row or a whole one. */
function countColumns({ cells }: Block): number {
  return cells.length <= COLUMN_COUNT / 2 ? COLUMN_COUNT / 2 : COLUMN_COUNT
}

function arrangeRows(blocks: Block[]): Block[][] {
  const rows: Block[][] = []
  for (const block of blocks.flatMap(whole => chunk(whole.cells, COLUMN_COUNT).map(cells => ({ ...whole, cells })))) {
    const openRow = rows.find(row => sumBy(row, countColumns) + countColumns(block) <= COLUMN_COUNT)
    if (openRow) openRow.push(block)
    else rows.push([block])
  }
  return rows
}

function createText(x: number, y: number, size: number, color: string, text: string): string {
  return `<text x="${x + 6}" y="${y}" font-family="sans-serif" font-size="${size}" fill="${color}">${escape(text)}</text>`
}

async function writePage(rows: Block[][], pagePath: string): Promise<void> {
  const width = COLUMN_COUNT * CELL_SIZE
  const height = rows.length * ROW_HEIGHT
  const overlays: OverlayOptions[] = []
  const texts: string[] = []
  const placedBlocks = rows.flatMap((row, rowIndex) =>
    row.map((block, index) => ({ ...block, left: (index * width) / 2, top: rowIndex * ROW_HEIGHT })),
  )
  for (const { title, cues, isFailing, cells, left, top } of placedBlocks) {
    texts.push(createText(left, top + 17, 16, isFailing ? '#ff6b6b' : '#ffc300', title))
    texts.push(
      ...chunk(cues, 2).map((line, index) => createText(left, top + 33 + 15 * index, 13, '#ddd', line.join(' '))),
    )
    for (const [column, { image, label }] of cells.entries()) {
      const position = { left: left + column * CELL_SIZE, top: top + HEADER_HEIGHT }
      const input = await createSharpImage(image).removeAlpha().raw().toBuffer()
      overlays.push({ input, raw: { width: CELL_SIZE, height: CELL_SIZE, channels: 3 }, ...position })
      texts.push(createText(position.left, position.top + 15, 13, '#aaa', label))
    }
  }
  const labels = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${texts.join('')}</svg>`,
  )
  await sharp({ create: { width, height, channels: 3, background: '#000' } })
    .composite([...overlays, { input: labels }])
    .png({ compressionLevel: 2 })
    .toFile(pagePath)
}

/** Pages after the first have the suffixes -2, -3 and so on. */
export async function writeSheet(blocks: Block[], outputPath: string): Promise<void> {
  sharp.concurrency(1)
  const { dir, name } = path.parse(outputPath)
  await mkdir(path.resolve(dir), { recursive: true })
  for (const [index, rows] of chunk(arrangeRows(blocks), ROWS_PER_PAGE).entries()) {
    const pagePath = path.join(dir, index === 0 ? `${name}.png` : `${name}-${index + 1}.png`)
    await writePage(rows, pagePath)
    console.log(`Wrote ${pagePath}`)
  }
}
