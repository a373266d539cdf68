/** Outputs an HTML document on A4. A dialog that the user closes is not a failure. */
export interface Printer {
  printDocument(html: string): Promise<void>
  shareAsPdf(html: string, fileName: string): Promise<void>
}
