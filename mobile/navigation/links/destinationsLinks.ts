import type { DeepLink } from './DeepLink'

export const destinationsLinks: DeepLink[] = []
