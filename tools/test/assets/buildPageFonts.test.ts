import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { buildPageFonts } from '../../assets/buildPageFonts'
import { ROOT_DIRECTORY } from '../../utils/paths'

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'page-fonts-'))

afterAll(() => rmSync(outputDirectory, { recursive: true }))

const readFiles = (directory) =>
  readdirSync(directory).map((fileName) => [fileName, readFileSync(path.join(directory, fileName), 'base64')])

describe('buildPageFonts', () => {
  it('reproduces the committed files byte for byte', async () => {
    await buildPageFonts(path.join(ROOT_DIRECTORY, 'mobile/assets/fonts'), outputDirectory)

    expect(readFiles(outputDirectory)).toEqual(readFiles(path.join(ROOT_DIRECTORY, 'backend/public/fonts')))
  })
})
