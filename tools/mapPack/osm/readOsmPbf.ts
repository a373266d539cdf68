import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import type { TransformCallback } from 'node:stream'
import { OSMTransform } from 'osm-pbf-parser-node'
import { OsmData } from './OsmData'
import type { OsmElement } from './OsmElement'

interface PbfHeader {
  /** Unix time in seconds, or 0 when absent. */
  osmosis_replication_timestamp: number
}

export interface OsmExtract {
  osm: OsmData
  /** The ISO date of the header's replication timestamp, or else of the file's last modification. */
  dataDate: string
}

/** The parser throws from its stream callbacks on malformed input, which would be an uncaught exception. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback)
    } catch (error) {
      callback(error as Error)
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback)
    } catch (error) {
      callback(error as Error)
    }
  }
}

/** Passes each element to `onElement` in the file's order. Returns the replication time, or null if the file has none. */
export const parseOsmPbf = async (
  extractPath: string,
  onElement: (element: OsmElement) => void,
): Promise<Date | null> => {
  let replicationTime: Date | null = null

  const readBatches = async (batches: AsyncIterable<(OsmElement | PbfHeader)[]>): Promise<void> => {
    for await (const batch of batches) {
      for (const item of batch) {
        if ('type' in item) {
          onElement(item)
        } else if (item.osmosis_replication_timestamp > 0) {
          replicationTime = new Date(item.osmosis_replication_timestamp * 1000)
        }
      }
    }
  }

  try {
    await pipeline(createReadStream(extractPath), new PbfParser(), readBatches)
  } catch (error) {
    throw new Error(`Cannot read ${extractPath} as an OpenStreetMap PBF extract: ${(error as Error).message}`)
  }
  return replicationTime
}

export const readOsmPbf = async (extractPath: string): Promise<OsmExtract> => {
  const osm = new OsmData()
  const replicationTime = await parseOsmPbf(extractPath, (element) => osm.addElement(element))
  const dataTime = replicationTime ?? (await stat(extractPath)).mtime
  return { osm, dataDate: dataTime.toISOString().slice(0, 10) }
}
