/** Decimal units, as both phone platforms show them: 84,200 → "85 KB"; 28,440,000 → "28.4 MB". */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000)
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(bytes / 1_000_000).toFixed(1)} MB`
}
