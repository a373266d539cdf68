// Writes PMTiles version 3. The layout is: header and root directory in the first 16 KiB, tiles, metadata, leaves.
import { createHash } from 'node:crypto'
import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import { PbfWriter } from 'pbf'
import { Compression, type Entry, TileType, zxyToTileId } from 'pmtiles'
import type { Bounds } from '../../../mobile/domain/geo/bounds'
import { COORDINATE_SCALE } from '../../../mobile/domain/geo/LatLon'
import type { TileAddress } from './tileGrid'

const HEADER_BYTES = 127
const TILE_DATA_OFFSET = 16_384
const LEAF_ENTRY_COUNT = 1024
const FORMAT_VERSION = 3

export interface ArchiveOptions {
  tileType: TileType.Mvt | TileType.Png
  minZoom: number
  maxZoom: number
  bounds: Bounds
}

const encodeDirectory = (entries: Entry[]): Buffer => {
  const writer = new PbfWriter()
  writer.writeVarint(entries.length)
  entries.forEach(({ tileId }, index) => writer.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)))
  entries.forEach(({ runLength }) => writer.writeVarint(runLength))
  entries.forEach(({ length }) => writer.writeVarint(length))
  // 0 would mean "directly after the previous entry".
  entries.forEach(({ offset }) => writer.writeVarint(offset + 1))
  return gzipSync(writer.finish())
}

/** The root lists only leaves, so it fits the first 16 KiB up to about two million tiles. */
const encodeDirectories = (sortedEntries: Entry[]): { root: Buffer; leaves: Buffer } => {
  const leaves: Buffer[] = []
  const rootEntries: Entry[] = []
  let offset = 0
  for (let index = 0; index < sortedEntries.length; index += LEAF_ENTRY_COUNT) {
    const leaf = encodeDirectory(sortedEntries.slice(index, index + LEAF_ENTRY_COUNT))
    leaves.push(leaf)
    rootEntries.push({ tileId: sortedEntries[index].tileId, offset, length: leaf.length, runLength: 0 })
    offset += leaf.length
  }
  const root = encodeDirectory(rootEntries)
  if (HEADER_BYTES + root.length > TILE_DATA_OFFSET) {
    throw new Error(`The root directory of ${sortedEntries.length} tiles exceeds ${TILE_DATA_OFFSET} bytes`)
  }
  return { root, leaves: Buffer.concat(leaves) }
}

/** Streams tiles to disk in any order, and stores equal tiles once. */
export class PmTilesWriter {
  private readonly descriptor: number
  private readonly entries: Entry[] = []
  private readonly rangesByHash = new Map<string, Pick<Entry, 'offset' | 'length'>>()
  private tileDataBytes = 0

  constructor(
    filePath: string,
    private readonly options: ArchiveOptions,
  ) {
    this.descriptor = openSync(filePath, 'w')
    writeFileSync(this.descriptor, Buffer.alloc(TILE_DATA_OFFSET))
  }

  /** `bytes` is an uncompressed vector tile or a PNG file. */
  addTile({ zoom, x, y }: TileAddress, bytes: Uint8Array): void {
    const hash = createHash('sha1').update(bytes).digest('base64')
    let range = this.rangesByHash.get(hash)
    if (!range) {
      const stored = this.options.tileType === TileType.Mvt ? gzipSync(bytes) : bytes
      writeFileSync(this.descriptor, stored)
      range = { offset: this.tileDataBytes, length: stored.length }
      this.rangesByHash.set(hash, range)
      this.tileDataBytes += stored.length
    }
    this.entries.push({ tileId: zxyToTileId(zoom, x, y), runLength: 1, ...range })
  }

  finishArchive(metadata: object = {}): void {
    const { root, leaves } = encodeDirectories(this.entries.sort((left, right) => left.tileId - right.tileId))
    const metadataBytes = gzipSync(JSON.stringify(metadata))
    writeFileSync(this.descriptor, Buffer.concat([metadataBytes, leaves]))
    const start = Buffer.concat([this.encodeHeader(root.length, metadataBytes.length, leaves.length), root])
    writeSync(this.descriptor, start, 0, start.length, 0)
    closeSync(this.descriptor)
  }

  private encodeHeader(rootLength: number, metadataLength: number, leavesLength: number): Buffer {
    const { tileType, minZoom, maxZoom, bounds } = this.options
    const header = Buffer.alloc(HEADER_BYTES)
    let position = header.write('PMTiles')
    const writeBytes = (...values: number[]): void =>
      values.forEach((value) => (position = header.writeUInt8(value, position)))
    const writeCounts = (...values: number[]): void =>
      values.forEach((value) => (position = header.writeBigUInt64LE(BigInt(value), position)))
    const writeDegrees = (...values: number[]): void =>
      values.forEach((value) => (position = header.writeInt32LE(Math.round(value * COORDINATE_SCALE), position)))

    const metadataOffset = TILE_DATA_OFFSET + this.tileDataBytes
    const isClustered = 0
    const tileCompression = tileType === TileType.Mvt ? Compression.Gzip : Compression.None
    writeBytes(FORMAT_VERSION)
    writeCounts(HEADER_BYTES, rootLength)
    writeCounts(metadataOffset, metadataLength)
    writeCounts(metadataOffset + metadataLength, leavesLength)
    writeCounts(TILE_DATA_OFFSET, this.tileDataBytes)
    writeCounts(this.entries.length, this.entries.length, this.rangesByHash.size)
    writeBytes(isClustered, Compression.Gzip, tileCompression, tileType, minZoom, maxZoom)
    writeDegrees(bounds.west, bounds.south, bounds.east, bounds.north)
    writeBytes(minZoom)
    writeDegrees((bounds.west + bounds.east) / 2, (bounds.south + bounds.north) / 2)
    return header
  }
}
