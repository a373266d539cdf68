import { appendFileSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import type { TileFeature } from './TileFeature'
import type { TileAddress } from './tileGrid'

const MAX_BUFFERED_LENGTH = 16_000_000

/** Groups features by tile in temporary files, so that only one tile's features are in memory at a time. */
export class FeatureSpool {
  private readonly groups = new Map<string, { tile: TileAddress; bufferedLines: string[] }>()
  private bufferedLength = 0

  constructor(private readonly directory: string) {
    mkdirSync(directory)
  }

  addFeature(feature: TileFeature, tiles: TileAddress[]): void {
    const line = `${JSON.stringify(feature)}\n`
    for (const tile of tiles) {
      const fileName = `${tile.zoom}-${tile.x}-${tile.y}`
      const group = this.groups.get(fileName) ?? { tile, bufferedLines: [] }
      this.groups.set(fileName, group)
      group.bufferedLines.push(line)
      this.bufferedLength += line.length
    }
    if (this.bufferedLength > MAX_BUFFERED_LENGTH) {
      this.flushBuffers()
    }
  }

  /** Deletes the files after the last group. */
  *readGroups(): Generator<{ tile: TileAddress; features: TileFeature[] }> {
    this.flushBuffers()
    for (const [fileName, { tile }] of this.groups) {
      const lines = readFileSync(path.join(this.directory, fileName), 'utf8').trimEnd().split('\n')
      yield { tile, features: lines.map((line) => JSON.parse(line)) }
    }
    rmSync(this.directory, { recursive: true })
  }

  private flushBuffers(): void {
    for (const [fileName, { bufferedLines }] of this.groups) {
      appendFileSync(path.join(this.directory, fileName), bufferedLines.splice(0).join(''))
    }
    this.bufferedLength = 0
  }
}
