/** A private directory of photos that backups skip. Each `photoPath` is relative to it. */
export interface PhotoStorage {
  /** Moves the temporary file `sourceUri` in as `baseName`, with its extension. Resolves to its `photoPath`. */
  savePhoto(sourceUri: string, baseName: string): Promise<string>
  /** Maps each `photoPath` to a URI that is valid until the app ends. */
  listPhotoUris(): Promise<Map<string, string>>
  deletePhoto(photoPath: string): Promise<void>
}
