import { createSerialQueue } from '../../../utils/createSerialQueue'
import { ObdError, toObdError } from './ObdError'
import { CONNECT_TIMEOUT_MS, type ObdLink } from './ObdLink'

const PROMPT = '>'
const PRINTABLE_CHARACTER = /[!-~]/
const COMMAND_TIMEOUT_MS = 10_000
const MAX_REPLY_LENGTH = 16_384

/** Every rejection is an ObdError and closes the channel: a late reply would be taken for the next command's. */
export interface CommandChannel {
  openChannel(): Promise<void>
  /** Waits for earlier commands, because an early byte aborts them. Resolves to the text before the prompt. */
  sendCommand(command: string, timeoutMs?: number): Promise<string>
  closeChannel(): void
}

/** `onClose` is called once, whichever side closes the channel. */
export const createCommandChannel = (link: ObdLink, onClose?: (error: ObdError) => void): CommandChannel => {
  const enqueueTask = createSerialQueue()
  let receivedText = ''
  let closeError: ObdError | null = null
  let resolveReply: ((reply: string) => void) | undefined
  let rejectOperation: ((error: ObdError) => void) | undefined

  const closeWithError = (error: unknown): void => {
    if (!closeError) {
      closeError = toObdError(error)
      link.closeConnection()
      rejectOperation?.(closeError)
      onClose?.(closeError)
    }
  }

  const runOperation = <Result>(
    operation: () => Promise<Result>,
    timeoutMs: number,
    onTimeout: () => void,
  ): Promise<Result> => {
    if (closeError) {
      return Promise.reject(closeError)
    }
    const timer = setTimeout(onTimeout, timeoutMs)
    return new Promise<Result>((resolve, reject) => {
      rejectOperation = reject
      operation().then(resolve, closeWithError)
    }).finally(() => clearTimeout(timer))
  }

  const receiveText = (text: string): void => {
    receivedText += text
    if (receivedText.length > MAX_REPLY_LENGTH) {
      closeWithError(new ObdError('unsupportedDevice', `Reply exceeds ${MAX_REPLY_LENGTH} characters`))
    } else if (text.includes(PROMPT)) {
      // Some clones print the prompt twice, so a prompt with no text before it does not end the reply.
      const terminatedTexts = receivedText.split(PROMPT).slice(0, -1)
      const reply = terminatedTexts.find((terminatedText) => PRINTABLE_CHARACTER.test(terminatedText))
      if (reply) {
        resolveReply?.(reply)
      }
    }
  }

  const exchangeCommand = (command: string): Promise<string> =>
    new Promise((resolve, reject) => {
      receivedText = ''
      resolveReply = resolve
      link.writeText(`${command}\r`).catch(reject)
    })

  const handleCommandTimeout = (command: string): void => {
    if (receivedText.trim() === PROMPT) {
      resolveReply?.('')
    } else {
      closeWithError(new ObdError('timeout', `No prompt after command ${command}`))
    }
  }

  const closeChannel = (): void => closeWithError(new ObdError('connectionLost', 'The link is closed'))

  return {
    openChannel: () =>
      runOperation(
        () => link.openConnection({ onText: receiveText, onClose: closeChannel }),
        CONNECT_TIMEOUT_MS,
        () => closeWithError(new ObdError('timeout', `The link did not open in ${CONNECT_TIMEOUT_MS} ms`)),
      ),
    sendCommand: (command, timeoutMs = COMMAND_TIMEOUT_MS) =>
      enqueueTask(() =>
        runOperation(
          () => exchangeCommand(command),
          timeoutMs,
          () => handleCommandTimeout(command),
        ),
      ),
    closeChannel,
  }
}
