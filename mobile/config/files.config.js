/** The subdirectory of the app's documents that backups skip. The app and its config plugins share this name. */
const NO_BACKUP_DIRECTORY_NAME = 'no-backup'

module.exports = { NO_BACKUP_DIRECTORY_NAME }
