/** Holds a value that arrives before the subscription, as the system holds the link or text that started the app. */
export const createBufferedEmitter = () => {
  const pendingValues = []
  let currentListener = null
  return {
    emit: (value) => void (currentListener ? currentListener(value) : pendingValues.push(value)),
    subscribe: (listener) => {
      currentListener = listener
      pendingValues.splice(0).forEach((value) => listener(value))
      return () => void (currentListener = null)
    },
  }
}
