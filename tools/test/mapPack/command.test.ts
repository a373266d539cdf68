import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { writeOsmPbf } from '../../bench/mapBuild/writeOsmPbf'
import { sortElements } from '../../mapPack/osm/OsmElement'
import { readManifest } from '../../mapPack/packDirectory'
import { ROOT_DIRECTORY } from '../../utils/paths'
import { TestMap } from './support/TestMap'

const directory = mkdtempSync(path.join(tmpdir(), 'map-command-'))
afterAll(() => rmSync(directory, { recursive: true }))

describe('npm run map:build', () => {
  it('publishes the files of both threads', () => {
    const extractPath = path.join(directory, 'extract.osm.pbf')
    writeOsmPbf(extractPath, sortElements(new TestMap({ a: [0, 0], b: [500, 0] }, { ab: {} }).elements), new Date())

    spawnSync('npm', ['run', 'map:build', '--', extractPath], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, MAP_PACK_DIR: directory },
      stdio: ['ignore', 'ignore', 'inherit'],
    })

    const fileNames = readManifest(directory).packs.streetNames.files.map(({ name }) => name)
    expect(fileNames).toEqual(['road-names.bin', 'street-search.bin', 'street-labels.pmtiles'])
  })
})
