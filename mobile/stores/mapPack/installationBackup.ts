// A copy of the installation record, beside the files that it describes. Without any record they would be deleted.
import type { MapPackFiles } from '@/adapters/mapPack/MapPackFiles'
import { installationSchema, type MapInstallation } from '@/domain/mapPack/installation'
import { logError } from '@/utils/logError'

export const BACKUP_FILE_NAME = 'installation.json'

const escapeCharacter = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`

/** Escapes every character beyond ASCII, so that each is one byte. */
const encodeJson = (value: unknown): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(JSON.stringify(value).replace(/[^ -~]/g, escapeCharacter), (character) => character.charCodeAt(0))

const decodeJson = (bytes: Uint8Array): unknown =>
  JSON.parse(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))

/** Returns null when the backup is missing or damaged. */
export const readBackup = async (mapPackFiles: MapPackFiles): Promise<MapInstallation | null> => {
  const sizeBytes = (await mapPackFiles.listFileSizes()).get(BACKUP_FILE_NAME)
  if (!sizeBytes) {
    return null
  }
  const bytes = await mapPackFiles.readChunk(BACKUP_FILE_NAME, 0, sizeBytes)
  try {
    return installationSchema.parse(decodeJson(bytes))
  } catch (error) {
    logError(`Parsing ${BACKUP_FILE_NAME}`, error)
    return null
  }
}

export const deleteBackup = async (mapPackFiles: MapPackFiles): Promise<void> => {
  if ((await mapPackFiles.listFileSizes()).has(BACKUP_FILE_NAME)) {
    await mapPackFiles.deleteFile(BACKUP_FILE_NAME)
  }
}

/** Logs a failure, because the map works without a backup. */
export const writeBackup = async (mapPackFiles: MapPackFiles, installation: MapInstallation): Promise<void> => {
  try {
    await deleteBackup(mapPackFiles)
    await mapPackFiles.writeChunk(BACKUP_FILE_NAME, 0, encodeJson(installation))
  } catch (error) {
    logError(`Writing ${BACKUP_FILE_NAME}`, error)
  }
}
