// A section file holds named, little-endian typed arrays:
//   header     Uint32 magic number, format version, directory byte length and file byte length
//   directory  ASCII JSON, see `directorySchema`
//   data       the arrays; each starts at a multiple of SECTION_ALIGNMENT, counted from the end of the directory
import { z } from 'zod'

/** "CVNP" in ASCII. */
export const MAGIC_NUMBER = 0x504e5643
export const HEADER_BYTE_LENGTH = 16
export const SECTION_ALIGNMENT = 8

export const directorySchema = z.object({
  buildId: z.string(),
  sections: z.record(
    z.string(),
    z.object({
      type: z.string(),
      byteOffset: z.int().nonnegative().multipleOf(SECTION_ALIGNMENT),
      length: z.int().nonnegative(),
    }),
  ),
})

export type SectionDirectory = z.infer<typeof directorySchema>

export type SectionType =
  | Int8ArrayConstructor
  | Uint8ArrayConstructor
  | Int16ArrayConstructor
  | Uint16ArrayConstructor
  | Int32ArrayConstructor
  | Uint32ArrayConstructor
  | Float32ArrayConstructor
  | Float64ArrayConstructor

export type SectionArray = SectionType['prototype']

/** Declares a file's sections once, for its writer and its reader: `{ lats: Int32Array } satisfies SectionLayout`. */
export type SectionLayout = Record<string, SectionType>

export type Sections<Layout extends SectionLayout> = { [Name in keyof Layout]: Layout[Name]['prototype'] }
