export const waitForDelay = (delayMs: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, delayMs))
