import { PRIUS } from '../support/samples'
import { startRuntime } from '../support/startRuntime'

const SOURCE_URI = 'file:///cache/a.jpg'

const startWithDocument = async () => {
  const { stores, fakes, vehicleIds } = await startRuntime({ vehicles: [PRIUS] })
  await stores.documents.getState().addDocuments(vehicleIds[0], 'insurance', [SOURCE_URI])
  const [document] = stores.documents.getState().documents
  return { store: stores.documents, fakes, document }
}

describe('documentStore', () => {
  it('finds a photo after the system has moved the container', async () => {
    const { fakes, document } = await startWithDocument()
    fakes.documentPhotos.directoryUri = 'file:///moved/'

    const { stores } = await startRuntime({ fakes })

    expect(stores.documents.getState().photoUris.get(document.photoPath)).toMatch(/^file:\/\/\/moved\/[\w-]+\.jpg$/)
  })

  it('deletes the photo with its document', async () => {
    const { store, fakes, document } = await startWithDocument()

    await store.getState().deleteDocument(document.id)

    expect(fakes.documentPhotos.photoPaths.size).toBe(0)
  })

  it('leaves no photo behind when its row cannot be written', async () => {
    const { store, fakes, document } = await startWithDocument()

    await expect(store.getState().addDocuments('unknown-vehicle', 'other', [SOURCE_URI])).rejects.toThrow()

    expect([...fakes.documentPhotos.photoPaths]).toEqual([document.photoPath])
  })

  it('shows the photos that were saved before the storage filled up', async () => {
    const { store, fakes, document } = await startWithDocument()
    const { savePhoto } = fakes.documentPhotos
    fakes.documentPhotos.savePhoto = jest.fn().mockImplementationOnce(savePhoto).mockRejectedValue(new Error('Full'))

    await expect(store.getState().addDocuments(document.vehicleId, 'other', [SOURCE_URI, SOURCE_URI])).rejects.toThrow()

    expect(store.getState().documents).toHaveLength(2)
  })

  it('keeps a photo that is saved during a reload', async () => {
    const { store, fakes, document } = await startWithDocument()

    await Promise.all([
      store.getState().loadDocuments(),
      store.getState().addDocuments(document.vehicleId, 'other', [SOURCE_URI]),
    ])

    expect(fakes.documentPhotos.photoPaths.size).toBe(2)
  })

  it('keeps a new photo when the type changes while it is being copied', async () => {
    const { store, fakes, document } = await startWithDocument()
    const { replacePhoto, setDocumentType } = store.getState()

    await Promise.all([replacePhoto(document, SOURCE_URI), setDocumentType(document, 'receipt')])

    expect([...fakes.documentPhotos.photoPaths]).toEqual([store.getState().documents[0].photoPath])
  })

  it('completes a save although the replaced photo cannot be deleted', async () => {
    const { store, fakes, document } = await startWithDocument()
    jest.spyOn(fakes.documentPhotos, 'deletePhoto').mockRejectedValue(new Error('I/O error'))

    await expect(store.getState().replacePhoto(document, SOURCE_URI)).resolves.toBeUndefined()
  })
})
