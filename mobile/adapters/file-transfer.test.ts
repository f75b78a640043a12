import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { beforeEach, expect, it, vi } from 'vitest'

import { createFileTransferAdapter } from '@/mobile/adapters/file-transfer'

const { contents, closeHandle } = vi.hoisted(() => ({ contents: new Map<string, string>(), closeHandle: vi.fn() }))

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }))
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }))
vi.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string
    constructor(...segments: string[]) {
      this.uri = segments.join('/')
    }
    get size() {
      return Buffer.byteLength(contents.get(this.uri)!)
    }
    create({ overwrite = false }) {
      if (contents.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists.`)
    }
    write = (text: string) => contents.set(this.uri, text)
    text = async () => contents.get(this.uri)
    open = () => ({
      readBytes: (byteCount: number) => Buffer.from(contents.get(this.uri)!).subarray(0, byteCount),
      close: closeHandle,
    })
  },
}))

const adapter = createFileTransferAdapter()

function pickText(text: string) {
  const uri = 'file:///cache/picked.txt'
  contents.set(uri, text)
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri, name: 'a.txt', lastModified: 0 }] })
  return adapter.pickFile()
}

beforeEach(() => {
  contents.clear()
  vi.clearAllMocks()
})

it('offers files of every type', async () => {
  await pickText('')
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }))
})

it('resolves to null when the picker is cancelled', async () => {
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
  expect(await adapter.pickFile()).toBeNull()
})

it('gives the size and the text of the picked file', async () => {
  const file = await pickText('plié')
  expect([file?.byteCount, await file?.readText()]).toEqual([5, 'plié'])
})

it('closes the file after reading a prefix', async () => {
  const file = await pickText('{"format"')
  expect(await file?.readPrefix(3)).toBe('{"f')
  expect(closeHandle).toHaveBeenCalledOnce()
})

it('shares a cache file that replaces an earlier export of the same name', async () => {
  await adapter.shareFile({ name: 'legs.json', text: 'first' })
  await adapter.shareFile({ name: 'legs.json', text: 'second' })
  expect(contents.get('file:///cache/legs.json')).toBe('second')
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/legs.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  })
})
