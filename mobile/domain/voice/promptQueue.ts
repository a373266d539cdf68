import { PROMPT_PRIORITIES, type Prompt } from './Prompt'

export interface PromptQueue {
  /** The prompt that is being spoken. */
  current: Prompt | null
  pending: Prompt[]
}

export const EMPTY_PROMPT_QUEUE: PromptQueue = { current: null, pending: [] }

const selectNextPrompt = (prompts: Prompt[], odometerM: number): PromptQueue => {
  const [current = null, ...pending] = PROMPT_PRIORITIES.flatMap((priority) =>
    prompts.filter((prompt) => prompt.priority === priority && odometerM <= prompt.expiryOdometerM),
  )
  return { current, pending }
}

/** An interrupted warning is spoken again afterwards, unless it is stale by then. */
export const enqueuePrompts = (queue: PromptQueue, prompts: Prompt[], odometerM: number): PromptQueue => {
  const { current } = queue
  const hasImmediatePrompt = prompts.some(({ priority }) => priority === 'immediate')
  // An immediate prompt supersedes every advance notice: its manoeuvre is due, or the route has changed.
  const retained = hasImmediatePrompt ? queue.pending.filter(({ priority }) => priority !== 'maneuver') : queue.pending
  const pending = [...retained, ...prompts]

  if (current && (!hasImmediatePrompt || current.priority === 'immediate')) {
    return { current, pending }
  }
  return selectNextPrompt(current?.priority === 'warning' ? [current, ...pending] : pending, odometerM)
}

export const finishCurrentPrompt = ({ pending }: PromptQueue, odometerM: number): PromptQueue =>
  selectNextPrompt(pending, odometerM)
