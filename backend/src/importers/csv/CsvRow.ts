import { parseBoolean, parseInteger, parseNumber, parseTimestamp, parseWebUrl } from '@/importers/csv/cellValues'
import type { CsvRowLayout } from '@/importers/csv/header'

const MAX_REPORTED_VALUE_LENGTH = 60

/** Skips one row; the import continues. The message is the reason that the report groups rows by. */
export class InvalidRowError extends Error {
  constructor(
    reason: string,
    readonly value?: string,
  ) {
    super(reason)
  }
}

/** Typed access to one row. A getter returns null for an empty cell and throws InvalidRowError for an invalid one. */
export class CsvRow {
  constructor(
    readonly line: number,
    private readonly cells: string[],
    private readonly layout: CsvRowLayout,
  ) {}

  /** An unquoted delimiter or a lost cell would shift values into the wrong columns. */
  checkCellCount(): void {
    if (this.cells.length < this.layout.minCellCount) {
      throw new InvalidRowError('row has fewer cells than the header')
    }
    if (this.cells.slice(this.layout.maxCellCount).some((cell) => cell.trim())) {
      throw new InvalidRowError('row has more cells than the header')
    }
  }

  rejectCell(column: string, fault: string): never {
    throw new InvalidRowError(`${column} ${fault}`, this.getText(column)?.slice(0, MAX_REPORTED_VALUE_LENGTH))
  }

  /** Trims the cell and turns each run of white space or control characters into one space. */
  getText(column: string): string | null {
    const index = this.layout.columnIndexes.get(column)
    const cell = index === undefined ? undefined : this.cells[index]
    return cell?.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null
  }

  getNumber(column: string): number | null {
    return this.parseCell(column, parseNumber, 'is not a non-negative number')
  }

  /** Like `getNumber`, with an optional dollar sign or `USD`. */
  getDollars(column: string): number | null {
    return this.parseCell(column, (text) => parseNumber(text.replace(/\$|usd/gi, '').trim()), 'is not a dollar amount')
  }

  getInteger(column: string): number | null {
    return this.parseCell(column, parseInteger, 'is not a non-negative whole number')
  }

  getBoolean(column: string): boolean | null {
    return this.parseCell(column, parseBoolean, 'is not true or false')
  }

  getTimestamp(column: string): Date | null {
    return this.parseCell(column, parseTimestamp, 'is not a date in the form 2026-01-31 or 31.01.2026')
  }

  getWebUrl(column: string): string | null {
    return this.parseCell(column, parseWebUrl, 'is not an http or https address')
  }

  private parseCell<Value>(
    column: string,
    parseText: (text: string) => Value | undefined,
    fault: string,
  ): Value | null {
    const text = this.getText(column)
    return text === null ? null : (parseText(text) ?? this.rejectCell(column, fault))
  }
}
