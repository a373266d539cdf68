import * as ImagePicker from 'expo-image-picker'
import { devicePhotoPicker } from '@/adapters/photos/devicePhotoPicker'
import { devicePhotoStorage } from '@/adapters/photos/devicePhotoStorage'

const mockFileUris = new Set()

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-file-system', () => {
  const path = jest.requireActual('node:path').posix
  const createEntry = (...segments) => {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/')
    return {
      uri,
      name: path.basename(uri),
      extension: path.extname(uri),
      create: () => undefined,
      delete: () => mockFileUris.delete(uri),
      move: async (destination) => mockFileUris.add(destination.uri).delete(uri),
      list: () => [...mockFileUris].filter((item) => path.dirname(item) === uri).map((item) => createEntry(item)),
    }
  }
  return { Paths: { document: 'documents' }, File: jest.fn(createEntry), Directory: jest.fn(createEntry) }
})

describe('devicePhotoStorage', () => {
  beforeEach(() => {
    mockFileUris.clear()
    mockFileUris.add('cache/picked.png')
    return devicePhotoStorage.savePhoto('cache/picked.png', 'a')
  })

  it('keeps the only copy in the directory that backups skip', () => {
    expect([...mockFileUris]).toEqual(['documents/no-backup/document-photos/a.png'])
  })

  it('lists a photo by its relative path', async () => {
    expect([...(await devicePhotoStorage.listPhotoUris()).keys()]).toEqual(['a.png'])
  })

  it('deletes a photo', async () => {
    await devicePhotoStorage.deletePhoto('a.png')

    expect(mockFileUris.size).toBe(0)
  })
})

describe('devicePhotoPicker', () => {
  it('returns no photo when the camera is closed', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await devicePhotoPicker.takePhoto()).toEqual([])
  })

  it('returns each picked photo', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'a' }, { uri: 'b' }] })

    expect(await devicePhotoPicker.pickPhotos(10)).toEqual(['a', 'b'])
  })
})
