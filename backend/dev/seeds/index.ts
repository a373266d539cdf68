import type { Dependencies } from '@/dependencies'

import { seedAuctions } from './seedAuctions'
import { seedListings } from './seedListings'

/** Run in order at every start of the development server, so each must be idempotent. */
export const seeds: ((dependencies: Dependencies) => Promise<void>)[] = [seedListings, seedAuctions]
