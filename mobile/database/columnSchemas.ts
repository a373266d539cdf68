import { z } from 'zod'

export const flagSchema = z.literal([0, 1]).transform(Boolean)
export const instantSchema = z.iso.datetime()
export const calendarDateSchema = z.iso.date()

/** Parses JSON text. Pipe it into the schema of the value. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue('Invalid JSON text')
    return z.NEVER
  }
})
