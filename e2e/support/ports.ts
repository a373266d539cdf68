/** E2E_PORT moves both ports, so that two checkouts can run their browser tests at once. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4310)
export const SERVER_PORT = PREVIEW_PORT + 1
