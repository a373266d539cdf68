// Usage: npm run dev [-- <option of expo start> ...]. Runs until Expo exits; a server failure does not stop Expo.
import { once } from 'node:events'
import { runCommand } from '../utils/runCommand'
import { startExpo } from './expo'
import { prepareMapPacks } from './mapPacks'
import { startServer, stopServer } from './server'

const DEFAULT_SERVER_PORT = '4002'
const PARENT_POLL_INTERVAL_MS = 500

const addTerminationListener = (listener: () => void): void => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, listener)
  }

  // A SIGTERM sent to npm alone ends only the shell that started this process, which changes `process.ppid`.
  const parentPid = process.ppid
  setInterval(() => {
    if (process.ppid !== parentPid) {
      listener()
    }
  }, PARENT_POLL_INTERVAL_MS).unref()
}

runCommand(async () => {
  const serverPort = process.env.PORT || DEFAULT_SERVER_PORT
  const server = startServer(serverPort, prepareMapPacks())
  try {
    const expo = startExpo(serverPort, process.argv.slice(2))
    addTerminationListener(() => expo.kill())
    await once(expo, 'exit')
    process.exitCode = expo.exitCode ?? 0
  } finally {
    stopServer(server)
  }
})
