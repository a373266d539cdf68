/** The address by which a notification or a widget opens a screen. `navigation/links/` declares each `path`. */
export const createAppLink = (path: string): string => `carvalue://${path}`
