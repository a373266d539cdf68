import { readFileSync } from 'node:fs'
import { z } from 'zod'
import type { RouteRequest } from '../../../mobile/domain/routing/Router'

/** A Wednesday at noon in Georgia. */
export const DEPARTURE_TIME_MS = Date.parse('2027-01-13T12:00:00+04:00')

const pointSchema = z.tuple([z.number(), z.number()]).transform(([lat, lon]) => ({ lat, lon }))

const pairSchema = z.object({ from: pointSchema, to: pointSchema, label: z.string().default('') })

export const routeCaseSchema = pairSchema.extend({
  distanceM: z.number(),
  /** The point at which the reference route enters each roundabout, and the exit that it takes. */
  roundaboutExits: z.array(z.object({ lat: z.number(), lon: z.number(), exit: z.int().nullish() })).default([]),
})

export const noRouteCaseSchema = pairSchema.extend({ reason: z.string().optional() })

export type RouteCase = z.infer<typeof routeCaseSchema>
export type NoRouteCase = z.infer<typeof noRouteCaseSchema>

export const readCases = <Case>(casesPath: string, caseSchema: z.ZodType<Case>): Case[] => {
  const result = z.array(caseSchema).safeParse(JSON.parse(readFileSync(casesPath, 'utf8')))
  if (!result.success) {
    throw new Error(`Invalid cases file ${casesPath}: ${z.prettifyError(result.error)}`)
  }
  return result.data
}

export const toRouteRequest = ({ from, to }: z.infer<typeof pairSchema>): RouteRequest => ({
  origin: from,
  destination: to,
  departureTimeMs: DEPARTURE_TIME_MS,
})
