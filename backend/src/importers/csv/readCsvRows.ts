import { pipeline } from 'node:stream'

import { CsvError, parse } from 'csv-parse'

import { CsvRow } from '@/importers/csv/CsvRow'
import { type CsvColumns, type CsvRowLayout, findHeader, getRowLayout } from '@/importers/csv/header'
import { getErrorCode, OperatorError } from '@/utils/errors'

const HEADER_SEARCH_LENGTH = 16_384
const MAX_RECORD_LENGTH = 128_000

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

const createEncodingError = (): OperatorError =>
  new OperatorError('The file is not UTF-8 text: it is a workbook or has another encoding. Save it as "CSV UTF-8".')

async function* decodeUtf8(input: ByteSource): AsyncGenerator<string, void> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  for await (const bytes of input) {
    yield decoder.decode(bytes, { stream: true })
  }
  yield decoder.decode()
}

/** Reads enough of `chunks` to contain the header, and leaves the rest unread. */
const readLeadingText = async (chunks: AsyncIterator<string, void>): Promise<string> => {
  let text = ''
  while (text.length < HEADER_SEARCH_LENGTH) {
    const chunk = await chunks.next()
    if (chunk.done) {
      break
    }
    text += chunk.value
  }
  return text
}

async function* prependText(text: string, chunks: AsyncIterable<string>): AsyncGenerator<string> {
  yield text
  yield* chunks
}

const parseRecords = (text: AsyncIterable<string>, delimiter: string): AsyncIterable<string[]> => {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MAX_RECORD_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
  })
  // A failure of either stream surfaces when the parser is iterated.
  return pipeline(text, parser, () => undefined)
}

/** A quoted cell can span lines. csv-parse's `info` option also counts them, but slows parsing by half. */
const countLines = (cells: string[]): number =>
  cells.reduce((lineCount, cell) => lineCount + (cell.match(/\n/g)?.length ?? 0), 1)

/** Streams the non-empty rows below the header. Throws an OperatorError if the file as a whole is unreadable. */
export async function* readCsvRows(input: ByteSource, columns: CsvColumns): AsyncGenerator<CsvRow> {
  const chunks = decodeUtf8(input)
  try {
    const leadingText = await readLeadingText(chunks)
    const header = findHeader(leadingText, columns)
    // Title rows become empty lines, which keeps the parser's line numbers equal to the file's.
    const text = prependText('\n'.repeat(header.line - 1) + leadingText.slice(header.offset), chunks)

    let layout: CsvRowLayout | undefined
    let line = 1
    for await (const cells of parseRecords(text, header.delimiter)) {
      const isEmpty = cells.every((cell) => cell.trim() === '')
      if (!isEmpty && layout) {
        yield new CsvRow(line, cells, layout)
      } else if (!isEmpty) {
        layout = getRowLayout(cells, columns)
      }
      line += countLines(cells)
    }
  } catch (error) {
    if (error instanceof CsvError) {
      throw new OperatorError(`The file is not valid CSV; look for an unclosed quote. ${error.message}`)
    }
    throw getErrorCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? createEncodingError() : error
  } finally {
    await chunks.return()
  }
}
