import type { DeepLink } from './DeepLink'

export const deadlinesLinks: DeepLink[] = []
