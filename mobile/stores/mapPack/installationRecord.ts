import { z } from 'zod'
import { createStoredValue } from '@/database/storedValue'
import { MAP_PACK_FORMAT_VERSION } from '@/domain/mapPack/compatibility'
import { installationSchema, listInstallationFiles, type MapInstallation } from '@/domain/mapPack/installation'
import type { StoreDependencies } from '@/runtime/dependencies'
import { logError } from '@/utils/logError'
import { deleteBackup, readBackup, writeBackup } from './installationBackup'

export interface InstallationState {
  installed: MapInstallation | null
  status: 'missing' | 'ready' | 'damaged'
  /** When the files were last compared with their checksums, as Unix time. 0 when that is unknown. */
  verifiedAtMs: number
}

interface InstallationRecord {
  /** Compares the files' sizes, and reads none of their content. */
  readState(): Promise<InstallationState>
  writeState(state: InstallationState): Promise<void>
}

export const NO_INSTALLATION: InstallationState = { installed: null, status: 'missing', verifiedAtMs: 0 }

const recordSchema = installationSchema.extend({
  isDamaged: z.boolean().optional(),
  verifiedAtMs: z.number().optional(),
})

const toState = (record: z.infer<typeof recordSchema> | null, fileSizes: Map<string, number>): InstallationState => {
  const files = listInstallationFiles(record)
  // A restored phone has the record but none of the files.
  if (!record || !files.some(({ storedName }) => fileSizes.has(storedName))) {
    return NO_INSTALLATION
  }
  const { isDamaged = false, verifiedAtMs = 0, ...installed } = record
  const isUsable =
    !isDamaged &&
    installed.manifest.formatVersion === MAP_PACK_FORMAT_VERSION &&
    files.every(({ storedName, sizeBytes }) => (fileSizes.get(storedName) ?? 0) === sizeBytes)
  return { installed, status: isUsable ? 'ready' : 'damaged', verifiedAtMs }
}

export const createInstallationRecord = ({
  preferenceStorage,
  mapPackFiles,
}: StoreDependencies): InstallationRecord => {
  const storedRecord = createStoredValue(preferenceStorage, 'mapPack.installation', recordSchema.nullable())

  return {
    readState: async () => {
      const record = await storedRecord.readValue()
      const fileSizes = await mapPackFiles.listFileSizes()
      const state = toState(record, fileSizes)
      if (state.status === 'ready' || record?.isDamaged) {
        return state
      }
      const backupState = toState(await readBackup(mapPackFiles), fileSizes)
      return backupState.installed ? backupState : state
    },

    writeState: async ({ installed, status, verifiedAtMs }) => {
      if (installed) {
        await storedRecord.writeValue({ ...installed, isDamaged: status === 'damaged', verifiedAtMs })
        await writeBackup(mapPackFiles, installed)
      } else {
        await deleteBackup(mapPackFiles)
        // Removal must work on a full disk, and a record without files loads as `missing`.
        await storedRecord.writeValue(null).catch((error) => logError('Clearing the map installation', error))
      }
    },
  }
}
