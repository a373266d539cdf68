import { useWindowDimensions } from 'react-native'

/** The gutters, card padding, icon and chevron of a list row, none of which grows with the text. */
const DECORATION_WIDTH = 146
/** The longest Georgian word of a row's title, at the standard text size. */
const LONGEST_WORD_WIDTH = 174

/** Whether the system's text size is so large for this screen that a row should drop its icon, or stack its parts. */
export const useIsLargeText = (): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return DECORATION_WIDTH + LONGEST_WORD_WIDTH * fontScale > width
}
