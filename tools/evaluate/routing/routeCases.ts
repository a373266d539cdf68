import { z } from 'zod'
import type { RouteRequest } from '../../../mobile/domain/routing/Router'
import { readJsonCases } from '../readJsonCases'

/** A Wednesday at noon in Georgia. */
export const DEPARTURE_TIME_MS = Date.parse('2027-01-13T12:00:00+04:00')

const pointSchema = z.tuple([z.number(), z.number()]).transform(([lat, lon]) => ({ lat, lon }))

const pairSchema = z.object({ from: pointSchema, to: pointSchema, label: z.string().default('') })

const routeCaseSchema = pairSchema.extend({
  distanceM: z.number(),
  /** The point at which the reference route enters each roundabout, and the exit that it takes. */
  roundaboutExits: z.array(z.object({ lat: z.number(), lon: z.number(), exit: z.int().nullish() })).default([]),
})

const noRouteCaseSchema = pairSchema.extend({ reason: z.string().optional() })

export type RouteCase = z.infer<typeof routeCaseSchema>
export type NoRouteCase = z.infer<typeof noRouteCaseSchema>

export const readRouteCases = (casesPath: string): RouteCase[] => readJsonCases(casesPath, z.array(routeCaseSchema))

export const readNoRouteCases = (casesPath: string): NoRouteCase[] =>
  readJsonCases(casesPath, z.array(noRouteCaseSchema))

export const toRouteRequest = ({ from, to }: z.infer<typeof pairSchema>): RouteRequest => ({
  origin: from,
  destination: to,
  departureTimeMs: DEPARTURE_TIME_MS,
})
