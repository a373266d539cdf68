import type { BuildStep } from './BuildStep'

export const BUILD_STEPS: BuildStep[] = []
