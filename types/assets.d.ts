declare module '*.sql' {
  const statements: string
  export default statements
}

declare module '*.wav' {
  const assetId: number
  export default assetId
}

declare module '*.webp' {
  const assetId: number
  export default assetId
}
