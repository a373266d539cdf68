import type { Dependencies } from '@/dependencies'
import { runListingFeed } from '@/tasks/listingFeed'

/** Runs for the life of the server. It logs its own failures, and resolves soon after `signal` aborts. */
type BackgroundTask = (dependencies: Dependencies, signal: AbortSignal) => Promise<void>

const runPushListener: BackgroundTask = ({ pushGateway }, signal) => pushGateway.runListener(signal)

export const backgroundTasks: BackgroundTask[] = [runListingFeed, runPushListener]
