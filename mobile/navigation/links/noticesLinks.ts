import type { DeepLink } from './DeepLink'

export const noticesLinks: DeepLink[] = []
