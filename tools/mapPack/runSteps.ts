import type { BuildContext, BuildStep, PackFileNames } from './BuildStep'

/** Starts all steps at once. It rejects only when each has ended, so that none is still writing files. */
export const runSteps = async (steps: BuildStep[], context: BuildContext): Promise<PackFileNames> => {
  const runningSteps = steps.map((step) => step(context))
  await Promise.allSettled(runningSteps)
  const results = await Promise.all(runningSteps)
  return { base: results.flatMap(({ base }) => base), streetNames: results.flatMap(({ streetNames }) => streetNames) }
}
