import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

/** Resolves `argument` against the directory in which the user ran npm, which runs scripts from the package root. */
export const resolveArgumentPath = (argument: string): string =>
  path.resolve(process.env.INIT_CWD ?? process.cwd(), argument)
