import { createReadStream, statSync } from 'node:fs'
import path from 'node:path'
import type { Readable } from 'node:stream'

import { OperatorError } from '@/utils/errors'

/** Opens a command's file argument. npm runs scripts in the package directory and keeps the caller's in INIT_CWD. */
export const openInputFile = (fileArgument: string): Readable => {
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument)
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new OperatorError(`No such file: ${filePath}`)
  }
  return createReadStream(filePath)
}

/** Returns a command's only positional argument, or fails with `usage`. */
export const getFileArgument = ([file, ...otherArguments]: string[], usage: string): string => {
  if (file === undefined || otherArguments.length > 0) {
    throw new OperatorError(usage)
  }
  return file
}
