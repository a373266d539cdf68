import { writeFile } from 'node:fs/promises'

// Its entry point for Node imports an ES module that Jest cannot load.
import writeWorkbook from 'write-excel-file/universal'

import { FIRST_YEAR, MONTH_HEADERS } from '@/importers/priceIndexWorkbook'

interface WorkbookOptions {
  yearCount: number
  /** The rows of goods besides used cars. */
  otherItemCount: number
  getMonthlyIndex: () => number
}

/** Writes a workbook in Geostat's layout. */
export const writePriceIndexWorkbook = async (
  file: string,
  { yearCount, otherItemCount, getMonthlyIndex }: WorkbookOptions,
): Promise<void> => {
  const items = [...Array.from({ length: otherItemCount }, (_, index) => `Item ${index + 1}`), 'Used motor car']
  const sheets = Array.from({ length: yearCount }, (_, yearOffset) => ({
    sheet: String(FIRST_YEAR + yearOffset),
    data: [
      ['Consumer Price Detail Indices (Previous month=100)'],
      ['N', 'Items', ...MONTH_HEADERS],
      ...items.map((item, index) => [index + 1, item, ...MONTH_HEADERS.map(getMonthlyIndex)]),
    ],
  }))
  const workbook = await writeWorkbook(sheets).toBlob()
  await writeFile(file, Buffer.from(await workbook.arrayBuffer()))
}
