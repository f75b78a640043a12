const BOX_HEADER_BYTES = 8
/** File type, index and samples. */
const REQUIRED_BOX_TYPES = ['ftyp', 'moov', 'mdat']

/**
 * Checks that `content` is a sequence of whole MP4 boxes, which rejects a web page and a truncated file.
 * Boxes with a 64-bit or open-ended size are rejected too: a short faststart clip has none.
 */
export function isCompleteMp4(content: Uint8Array): boolean {
  const view = new DataView(content.buffer, content.byteOffset, content.byteLength)
  const boxTypes: string[] = []
  let offset = 0
  while (offset + BOX_HEADER_BYTES <= content.length) {
    const boxBytes = view.getUint32(offset)
    if (boxBytes < BOX_HEADER_BYTES) return false
    boxTypes.push(String.fromCharCode(...content.subarray(offset + 4, offset + BOX_HEADER_BYTES)))
    offset += boxBytes
  }
  return offset === content.length && REQUIRED_BOX_TYPES.every(boxType => boxTypes.includes(boxType))
}
