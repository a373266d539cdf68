import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

// The headless shell comes first because it opens a page in about half the time.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

export const findChromium = (): string => {
  const directories = (process.env.PATH ?? '').split(delimiter)
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH; set CHROMIUM_PATH to its executable')
  }
  return executablePath
}
