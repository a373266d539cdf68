import type { Printer } from '@/adapters/printer/Printer'

const openDocument = async (html: string): Promise<void> => {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })))
}

/** Opens the document in a new tab, from which the browser prints it or saves a PDF. */
export const browserPrinter: Printer = { printDocument: openDocument, shareAsPdf: openDocument }
