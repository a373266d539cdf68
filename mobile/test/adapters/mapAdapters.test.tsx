import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { digest } from 'expo-crypto'
import { fetch } from 'expo/fetch'
import { createRef } from 'react'
import { deviceMapPackFiles } from '@/adapters/mapPack/deviceMapPackFiles'
import { deviceMapPackTransfer } from '@/adapters/mapPack/deviceMapPackTransfer'
import MapLibreView from '@/adapters/mapView/MapLibreView'

const mockSetStop = jest.fn(async () => undefined)
const mockHandle = { offset: 0, size: 100, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() }
const mockFile = { exists: false, create: jest.fn(), open: jest.fn(() => mockHandle) }

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digest: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  FileMode: { ReadOnly: 'r', ReadWrite: 'rw' },
  File: jest.fn(() => mockFile),
  Directory: jest.fn((...segments) => ({ uri: segments.join('/'), create: jest.fn() })),
}))
jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = require('react-native')
  return {
    Map: (props) => <View testID="map" {...props} />,
    Camera: ({ ref }) => void (ref.current = { setStop: mockSetStop }),
    GeoJSONSource: (props) => <View testID={props.id} {...props} />,
    Layer: (props) => <View testID={props.id} {...props} />,
  }
})

beforeEach(jest.clearAllMocks)

describe('MapLibreView', () => {
  const createMove = (zoom, pitch?) => ({
    view: { center: [44.8, 41.7], zoom, pitch },
    durationMs: 1000,
    easing: 'linear',
  })
  const createMap = (props) => <MapLibreView mapStyle={{}} overlays={[]} cameraMove={createMove(10)} {...props} />
  const emitEvent = (name, nativeEvent?) => fireEvent(screen.getByTestId('map'), name, { nativeEvent })

  it('holds a camera move until the style has loaded', () => {
    render(createMap({}))
    screen.rerender(createMap({ cameraMove: createMove(16) }))
    expect(mockSetStop).not.toHaveBeenCalled()

    emitEvent('didFinishLoadingStyle')

    expect(mockSetStop).toHaveBeenCalledWith({ center: [44.8, 41.7], zoom: 16, duration: 1000, easing: 'linear' })
  })

  it('sets a new pitch before the zoom on iOS', async () => {
    render(createMap({}))
    emitEvent('didFinishLoadingStyle')

    await act(async () => screen.rerender(createMap({ cameraMove: createMove(16, 45) })))

    expect(mockSetStop.mock.calls).toMatchObject([[{ pitch: 45, duration: 0 }], [{ zoom: 16 }]])
  })

  it('reports the coordinate of a long press', () => {
    const onLongPress = jest.fn()
    render(createMap({ onLongPress }))

    emitEvent('longPress', { lngLat: [44.8, 41.7] })

    expect(onLongPress).toHaveBeenCalledWith({ lat: 41.7, lon: 44.8 })
  })

  it('reports only the moves that the user makes', () => {
    const onUserPan = jest.fn()
    render(createMap({ onUserPan }))

    emitEvent('regionWillChange', { userInteraction: false })
    emitEvent('regionWillChange', { userInteraction: true })

    expect(onUserPan).toHaveBeenCalledTimes(1)
  })

  it('reports the bearing during a rotation', () => {
    const onBearingChange = jest.fn()
    render(createMap({ onBearingChange }))

    emitEvent('regionIsChanging', { bearing: 40 })

    expect(onBearingChange).toHaveBeenCalledWith(40)
  })

  it('turns to north without a centre or a zoom', () => {
    const handleRef = createRef()
    render(createMap({ handleRef }))

    handleRef.current.resetNorth(600)

    expect(mockSetStop).toHaveBeenCalledWith({ bearing: 0, pitch: 0, duration: 600, easing: 'ease' })
  })

  it('reports the pressed feature of an overlay', () => {
    const onPressFeature = jest.fn()
    render(createMap({ overlays: [{ sourceId: 'markers', data: {}, layers: [], onPressFeature }] }))

    fireEvent.press(screen.getByTestId('markers'), { nativeEvent: { features: [{ id: 1 }, { id: 2 }] } })

    expect(onPressFeature).toHaveBeenCalledWith({ id: 1 })
  })

  it('inserts an overlay below the requested layer', () => {
    render(
      createMap({ overlays: [{ sourceId: 'route', data: {}, layers: [{ id: 'line' }], beforeLayerId: 'labels' }] }),
    )

    expect(screen.getByTestId('line')).toHaveProp('beforeId', 'labels')
  })
})

describe('deviceMapPackFiles', () => {
  it('uses the directory that is left out of backups', () => {
    expect(deviceMapPackFiles.getDirectoryUrl()).toMatch(/^file:\/\/\/documents\/.+\/map-packs\/$/)
  })

  it('writes a chunk at its offset without truncating the file', async () => {
    await deviceMapPackFiles.writeChunk('routing.bin', 64, Uint8Array.of(1))

    expect(mockFile.open).toHaveBeenCalledWith('rw')
    expect(mockHandle.offset).toBe(64)
  })

  it('closes the file when a write fails', async () => {
    mockHandle.writeBytes.mockImplementationOnce(() => {
      throw new Error('ENOSPC')
    })

    await expect(deviceMapPackFiles.writeChunk('routing.bin', 0, Uint8Array.of(1))).rejects.toThrow('ENOSPC')

    expect(mockHandle.close).toHaveBeenCalled()
  })

  it('reads a range of an open file', async () => {
    const file = await deviceMapPackFiles.openFile('routing.bin')

    file.readBytes(10, 4)

    expect(mockHandle.offset).toBe(10)
    expect(mockHandle.readBytes).toHaveBeenCalledWith(4)
  })
})

describe('deviceMapPackTransfer', () => {
  const fetchChunk = () =>
    deviceMapPackTransfer.fetchChunk(
      { url: 'http://localhost/file', headers: { Range: 'bytes=8-10' }, expectedStatus: 206, byteLength: 3 },
      new AbortController().signal,
    )

  const serveParts = (...parts) => {
    const read = async () => ({ done: parts.length === 0, value: parts.shift() })
    fetch.mockResolvedValue({ status: 206, body: { getReader: () => ({ read }) } })
  }

  afterEach(jest.useRealTimers)

  it('joins the parts of the response', async () => {
    serveParts([1, 2], [3])

    expect(await fetchChunk()).toEqual({ status: 206, bytes: Uint8Array.of(1, 2, 3) })
  })

  it('does not read a body that has another status', async () => {
    fetch.mockResolvedValue({ status: 200, body: {} })

    expect(await fetchChunk()).toEqual({ status: 200, bytes: new Uint8Array() })
  })

  it('sends the headers of the request, and leaves Accept-Encoding to the system', async () => {
    serveParts([1, 2, 3])

    await fetchChunk()

    expect(fetch.mock.calls[0][1].headers).toEqual({ Range: 'bytes=8-10' })
  })

  it('rejects a response that ends early', async () => {
    serveParts([1, 2])

    await expect(fetchChunk()).rejects.toThrow('2 of 3 bytes')
  })

  it('aborts a request that stalls for 20 s', async () => {
    jest.useFakeTimers()
    fetch.mockImplementation(
      (_, { signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
    )
    const request = fetchChunk()

    jest.advanceTimersByTime(20_000)

    await expect(request).rejects.toThrow('Aborted')
  })

  it('writes a digest in hexadecimal with leading zeros', async () => {
    digest.mockResolvedValue(Uint8Array.of(0x01, 0xab).buffer)

    expect(await deviceMapPackTransfer.computeSha256(Uint8Array.of(1))).toBe('01ab')
  })
})
