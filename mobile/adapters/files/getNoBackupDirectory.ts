import { Directory, Paths } from 'expo-file-system'
import { NO_BACKUP_DIRECTORY_NAME } from '@/config/files.config'

/**
 * Returns the private directory `name`, and creates it if it is missing. The system never purges it, and
 * `plugins/withBackupRules.js` keeps it out of backups. Never store its URI: iOS moves the container on an update.
 */
export const getNoBackupDirectory = (name: string): Directory => {
  const directory = new Directory(Paths.document, NO_BACKUP_DIRECTORY_NAME, name)
  directory.create({ intermediates: true, idempotent: true })
  return directory
}
