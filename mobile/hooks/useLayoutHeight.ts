import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** Returns a view's height, 0 until it is measured, and the `onLayout` handler that measures it. */
export const useLayoutHeight = (): [number, (event: LayoutChangeEvent) => void] => {
  const [height, setHeight] = useState(0)
  return [height, (event) => setHeight(Math.ceil(event.nativeEvent.layout.height))]
}
