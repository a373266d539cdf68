const DEFAULT_PORT = '4002'

export const getDevApiUrl = (
  hostname: string,
  port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? DEFAULT_PORT,
): string => `http://${hostname}:${port}`
