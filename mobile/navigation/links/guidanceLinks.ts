import type { DeepLink } from './DeepLink'

export const guidanceLinks: DeepLink[] = []
