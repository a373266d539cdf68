import { createContext } from 'react'

/** True inside an item that is being swiped. The release that ends a swipe must not press the item. */
export const SwipeContext = createContext(false)
