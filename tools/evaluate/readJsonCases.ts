import { readFileSync } from 'node:fs'
import { z } from 'zod'

/** Throws an error that names `casesPath` and each field that does not fit `schema`. */
export const readJsonCases = <Cases>(casesPath: string, schema: z.ZodType<Cases>): Cases => {
  try {
    return schema.parse(JSON.parse(readFileSync(casesPath, 'utf8')))
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error)
    throw new Error(`Cannot read cases file ${casesPath}:\n${reason}`)
  }
}
