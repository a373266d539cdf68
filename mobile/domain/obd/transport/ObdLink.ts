export const CONNECT_TIMEOUT_MS = 10_000

export interface ObdLinkListener {
  /** Receives the adapter's output, one character a byte, in chunks of any length. */
  onText(text: string): void
  onClose(): void
}

/** One serial connection to an ELM327 adapter. A link is opened at most once. */
export interface ObdLink {
  /** Rejects with an ObdError. The caller enforces `CONNECT_TIMEOUT_MS`. */
  openConnection(listener: ObdLinkListener): Promise<void>
  writeText(text: string): Promise<void>
  /** Also cancels an `openConnection` call that has not settled. */
  closeConnection(): void
}
