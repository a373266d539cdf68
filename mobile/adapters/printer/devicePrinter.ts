import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import type { Printer } from './Printer'

const A4_POINTS = { width: 595, height: 842 }

/** iOS reports a closed print dialog as this error. */
const isCancellation = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'

export const devicePrinter: Printer = {
  printDocument: async (html) => {
    try {
      await printAsync({ html, ...A4_POINTS })
    } catch (error) {
      if (!isCancellation(error)) {
        throw error
      }
    }
  },

  shareAsPdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS })
    const namedFile = new File(Paths.cache, fileName)
    await new File(uri).move(namedFile, { overwrite: true })
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },
}
