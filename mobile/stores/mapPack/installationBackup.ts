// A copy of the installation record, beside the files that it describes. Without any record they would be deleted.
import type { MapPackFiles } from '@/adapters/mapPack/MapPackFiles'
import { installationSchema, type MapInstallation } from '@/domain/mapPack/installation'
import { logError } from '@/utils/logError'

export const BACKUP_FILE_NAME = 'installation.json'

// Hermes and Expo provide these globals, but only the DOM library declares them.
declare const TextEncoder: new () => { encode(text: string): Uint8Array<ArrayBuffer> }
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string }

/** Returns null when the backup is missing or damaged. */
export const readBackup = async (mapPackFiles: MapPackFiles): Promise<MapInstallation | null> => {
  const sizeBytes = (await mapPackFiles.listFileSizes()).get(BACKUP_FILE_NAME)
  if (!sizeBytes) {
    return null
  }
  const bytes = await mapPackFiles.readChunk(BACKUP_FILE_NAME, 0, sizeBytes)
  try {
    return installationSchema.parse(JSON.parse(new TextDecoder().decode(bytes)))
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
    await mapPackFiles.writeChunk(BACKUP_FILE_NAME, 0, new TextEncoder().encode(JSON.stringify(installation)))
  } catch (error) {
    logError(`Writing ${BACKUP_FILE_NAME}`, error)
  }
}
