import { toModelFields, type DecodedVehicle } from '../decodedVehicle'
import { loadFrameTables } from '../loadTables'
import type { BodyType } from '../vehicle'
import { listRowPrefixes, type FrameRow } from './frameTable'

interface FramePrefix {
  make: string
  serialLength: number
  row: FrameRow
}

/** Toyota's documents add a body letter that the stamped prefix lacks: `ZVW41W` for `ZVW41`. */
const BODY_SUFFIX = /^([A-Z]{2,4}\d{2,3})[GHKNVW]$/

let prefixIndex: Map<string, FramePrefix[]> | undefined

const buildPrefixIndex = (): Map<string, FramePrefix[]> => {
  const index = new Map<string, FramePrefix[]>()
  for (const { make, serialLength, rows } of loadFrameTables()) {
    for (const row of rows) {
      for (const prefix of listRowPrefixes(row)) {
        index.set(prefix, [...(index.get(prefix) ?? []), { make, serialLength, row }])
      }
    }
  }
  return index
}

/** `serialLength` decides between makes that share a prefix: `GD3-1234567` is a Honda and `GD3-123456` a Subaru. */
export const findFramePrefix = (prefix: string, serialLength: number): FramePrefix | undefined => {
  prefixIndex ??= buildPrefixIndex()
  const candidates = prefixIndex.get(prefix) ?? prefixIndex.get(prefix.replace(BODY_SUFFIX, '$1')) ?? []
  return candidates.length === 1
    ? candidates[0]
    : candidates.find((candidate) => candidate.serialLength === serialLength)
}

/** Decodes a canonical `frameNo`. It states no year, and it implies the right-hand drive of Japan's home market. */
export const decodeFrameNumber = (frameNo: string): DecodedVehicle => {
  const [prefix, serial] = frameNo.split('-')
  const framePrefix = findFramePrefix(prefix, serial.length)
  if (!framePrefix) {
    return {}
  }
  const [modelNames, bodyType, engineCc, fuel] = framePrefix.row
  return { make: framePrefix.make, ...toModelFields(modelNames), engineCc, fuel, bodyType, steeringSide: 'right' }
}

export const listFrameNumberModels = (): { make: string; model: string; bodyType: BodyType }[] =>
  loadFrameTables().flatMap(({ make, rows }) =>
    rows.flatMap(([modelNames, bodyType]) => [modelNames].flat().map((model) => ({ make, model, bodyType }))),
  )
