export const posters: Record<string, number> = {}
