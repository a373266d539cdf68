import fc from 'fast-check'

import { readCsvRows } from '@/importers/csv/readCsvRows'

const readRows = async (...chunks: (string | Buffer)[]) => {
  const rows = []
  for await (const row of readCsvRows(
    chunks.map((chunk) => Buffer.from(chunk)),
    { required: ['model', 'engineCc'], optional: [] },
  )) {
    rows.push({ line: row.line, model: row.getText('model'), engineCc: row.getInteger('engineCc') })
  }
  return rows
}

describe('readCsvRows', () => {
  it.each([
    ['semicolons', 'model;engineCc\nPrius;1800,0'],
    ['tabs', 'model\tengineCc\nPrius\t1800'],
    ['a byte order mark and CRLF', '\ufeffmodel,engineCc\r\nPrius,1800\r\n'],
    ['a sep= line', 'sep=;\nmodel;engineCc\nPrius;1800'],
    ['title rows', '"Cars, January\n\nmodel,engineCc\nPrius,1800'],
    ['empty rows', 'model,engineCc\n\n,\nPrius,1800\n , \n'],
    ['other header spellings', '"Model", Engine_CC\nPrius,1800'],
    ['reordered and extra columns', 'engineCc,colour,model\n1800,red,Prius'],
    ['quotes, padding and digit groups', 'model,engineCc\n" Prius ",1\u00a0800'],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readRows(content)).toMatchObject([{ model: 'Prius', engineCc: 1800 }])
  })

  it('numbers rows by their first line in the file', async () => {
    const rows = await readRows('Title\r\nmodel,engineCc\r\n\r\n"Prius\r\nC",1500\r\nAqua,1500')

    expect(rows.map(({ line }) => line)).toEqual([4, 6])
  })

  it('reads the same rows wherever the bytes are split', async () => {
    const bytes = Buffer.from('model;engineCc\r\nპრიუსი;1800\r\n')

    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length), async (offset) => {
        expect(await readRows(bytes.subarray(0, offset), bytes.subarray(offset))).toEqual([
          { line: 2, model: 'პრიუსი', engineCc: 1800 },
        ])
      }),
    )
  })

  it.each([
    ['an empty file', '', 'Missing columns: model, engineCc'],
    ['a missing column', 'model,size\nPrius,1800', 'Missing columns: engineCc'],
    ['a repeated column', 'model,engineCc,Model\nPrius,1800,Aqua', 'column model twice'],
    ['an unclosed quote', 'model,engineCc\n"Prius,1800', 'unclosed quote'],
    ['UTF-16', Buffer.from('\ufeffmodel,engineCc', 'utf16le'), 'Save it as "CSV UTF-8"'],
  ])('names the cause for %s', async (_description, content, expectedMessage) => {
    await expect(readRows(content)).rejects.toThrow(expectedMessage)
  })
})
