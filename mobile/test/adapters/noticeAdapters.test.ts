import * as BackgroundTask from 'expo-background-task'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import * as TaskManager from 'expo-task-manager'
import { createDevicePeriodicTask } from '@/adapters/periodicTask/createDevicePeriodicTask'
import { devicePrinter } from '@/adapters/printer/devicePrinter'

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: async () => ({ uri: 'cache/random.pdf' }) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), move: async () => undefined })),
}))

describe('createDevicePeriodicTask', () => {
  const task = createDevicePeriodicTask('sync')

  it('asks for the shortest interval', async () => {
    await task.setScheduled(true)

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 })
  })

  it('cancels the schedule', async () => {
    await task.setScheduled(false)

    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('sync')
  })

  it.each([
    ['success', async () => true, 1],
    ['a failure', async () => false, 2],
    ['a rejection', () => Promise.reject(new Error('Disk full')), 2],
  ])('reports %s to the system', async (_outcome, runTask, expectedResult) => {
    task.defineTask(runTask)
    const [, executeTask] = TaskManager.defineTask.mock.lastCall

    expect(await executeTask()).toBe(expectedResult)
  })
})

describe('devicePrinter', () => {
  const failPrinting = (code) => Print.printAsync.mockRejectedValue(Object.assign(new Error(code), { code }))

  it('treats a closed print dialog as no failure', async () => {
    failPrinting('ERR_PRINT_INCOMPLETE')

    await expect(devicePrinter.printDocument('<p>')).resolves.toBeUndefined()
  })

  it('reports a failed print job', async () => {
    failPrinting('ERR_PRINTING_JOB_FAILED')

    await expect(devicePrinter.printDocument('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED')
  })

  it('shares the PDF under the given name', async () => {
    await devicePrinter.shareAsPdf('<p>', 'card.pdf')

    expect(Sharing.shareAsync).toHaveBeenCalledWith('cache/card.pdf', expect.anything())
  })
})
