import { createAudioPlaylist, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio'
import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { deviceBackgroundLocation } from '@/adapters/location/deviceBackgroundLocation'
import { deviceLocationProvider } from '@/adapters/location/deviceLocationProvider'
import { createDeviceVoicePlayer } from '@/adapters/voice/createDeviceVoicePlayer'

jest.mock('expo-audio', () => ({
  createAudioPlaylist: jest.fn(() => ({
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    destroy: jest.fn(),
    release: jest.fn(),
  })),
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write: jest.fn() })),
}))
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  watchHeadingAsync: jest.fn(async () => ({ remove: jest.fn() })),
  startLocationUpdatesAsync: jest.fn(),
}))
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}))

const IOS_LOCATION = { coords: { latitude: 41.7, longitude: 44.8, accuracy: 8, speed: -1, heading: -1 }, timestamp: 5 }
const EXPECTED_FIX = {
  location: { lat: 41.7, lon: 44.8 },
  accuracyM: 8,
  speedMps: null,
  courseDeg: null,
  timestampMs: 5,
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve))

const startSentence = async (player = createDeviceVoicePlayer(), sources = ['in200', 'turnRight']) => {
  const playback = player.playSentence('female', sources)
  await flushPromises()
  const playlist = createAudioPlaylist.mock.results.at(-1).value
  return { player, playback, playlist, sendStatus: playlist.addListener.mock.calls[0][1] }
}

beforeEach(() => jest.clearAllMocks())

describe('the device voice player', () => {
  it('field report 7: plays in the background and in silent mode, over ducked music', async () => {
    const { player } = await startSentence()
    player.stopPlayback()

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    })
  })

  it('field report 9: releases the audio session once, after the whole sentence', async () => {
    const { playback, sendStatus } = await startSentence()

    sendStatus({ currentIndex: 1, didJustFinish: false })
    sendStatus({ didJustFinish: true })
    await playback

    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]])
  })

  it('field report 9: releases the audio session after an error', async () => {
    const { playback, sendStatus } = await startSentence()

    sendStatus({ error: { message: 'Source error' } })

    await expect(playback).rejects.toThrow('Source error')
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false)
  })

  it('releases the previous playlist when a new sentence starts', async () => {
    const { player, playlist } = await startSentence()

    await startSentence(player)

    expect(playlist.release).toHaveBeenCalled()
    player.stopPlayback()
  })

  it('plays a street name from a cache file', async () => {
    const { player } = await startSentence(undefined, ['turnRight', Uint8Array.of(1)])
    player.stopPlayback()

    expect(createAudioPlaylist).toHaveBeenCalledWith({
      sources: [expect.anything(), { uri: 'file:///cache/voice-1.mp3' }],
    })
  })
})

describe('the device location provider', () => {
  it('reads the negative speed and course of iOS as unknown', () => {
    const listener = jest.fn()
    deviceLocationProvider.subscribeToFixes(listener)

    Location.watchPositionAsync.mock.calls[0][1](IOS_LOCATION)

    expect(listener).toHaveBeenCalledWith(EXPECTED_FIX)
  })

  it('removes a subscription that was cancelled before it resolved', async () => {
    deviceLocationProvider.subscribeToFixes(jest.fn())()
    await flushPromises()

    expect((await Location.watchPositionAsync.mock.results[0].value).remove).toHaveBeenCalled()
  })

  it('falls back to magnetic north', () => {
    const listener = jest.fn()
    deviceLocationProvider.subscribeToCompass(listener)

    Location.watchHeadingAsync.mock.calls[0][0]({ trueHeading: -1, magHeading: 80 })

    expect(listener).toHaveBeenCalledWith(80)
  })
})

describe('the device background location', () => {
  it('hands the fixes of its task to the app', async () => {
    const handleFixes = jest.fn()
    deviceBackgroundLocation.defineTask(handleFixes)

    await TaskManager.defineTask.mock.calls[0][1]({ data: { locations: [IOS_LOCATION] }, error: null })

    expect(handleFixes).toHaveBeenCalledWith([EXPECTED_FIX])
  })

  it('field report 7: runs as a foreground service that never pauses', async () => {
    await deviceBackgroundLocation.startUpdates({ title: 'Guidance is on', body: 'Batumi' })

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Guidance is on', notificationBody: 'Batumi' },
    })
  })

  it('does not unregister a task that is not registered', async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(false)

    await deviceBackgroundLocation.stopUpdates()

    expect(TaskManager.unregisterTaskAsync).not.toHaveBeenCalled()
  })
})
