export interface MeasuredText {
  text: string
  /** Words that wrap in the middle because they are wider than their line. */
  brokenWords: string[]
  /** Part of the text is outside a view that contains it. A phone would clip it, or break a word. */
  isOverflowing: boolean
  /** `numberOfLines` has cut the text. */
  isTruncated: boolean
}

/** Measures the text of the top screen. It runs in the page, so it can use nothing from this module's scope. */
export const measureTexts = (): MeasuredText[] => {
  const TOLERANCE_PX = 1.5

  const getLineRects = (node: Text, startIndex: number, endIndex: number): DOMRect[] => {
    const range = document.createRange()
    range.setStart(node, startIndex)
    range.setEnd(node, endIndex)
    return [...range.getClientRects()].filter(({ width }) => width > 0)
  }

  const listWords = (node: Text): { word: string; rects: DOMRect[] }[] =>
    [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].map(({ 0: word, index }) => ({
      word,
      rects: getLineRects(node, index, index + word.length),
    }))

  const isOutside = (rect: DOMRect, element: Element): boolean => {
    const { left, right } = element.getBoundingClientRect()
    return rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX
  }

  /** The content of a horizontal scroll view, and an absolutely positioned view, extend past their parent by design. */
  const isOverflowing = (rect: DOMRect, element: Element): boolean => {
    const { display, overflowX, position } = getComputedStyle(element)
    if (overflowX === 'auto' || overflowX === 'scroll') {
      return false
    }
    if (display !== 'contents' && isOutside(rect, element)) {
      return true
    }
    return position === 'absolute' || !element.parentElement
      ? isOutside(rect, document.documentElement)
      : isOverflowing(rect, element.parentElement)
  }

  const isTruncated = (element: Element): boolean =>
    getComputedStyle(element).textOverflow === 'ellipsis' &&
    (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 2 * TOLERANCE_PX)

  const isVisible = (element: Element): boolean =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], button[aria-label="Developer panel"]')

  const measuredTexts: MeasuredText[] = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const node = walker.currentNode as Text
    const element = node.parentElement
    if (element && isVisible(element)) {
      const words = listWords(node)
      measuredTexts.push({
        text: node.data,
        brokenWords: words.filter(({ rects }) => new Set(rects.map(({ top }) => top)).size > 1).map(({ word }) => word),
        isOverflowing:
          !isTruncated(element) && words.flatMap(({ rects }) => rects).some((rect) => isOverflowing(rect, element)),
        isTruncated: isTruncated(element),
      })
    }
  }
  return measuredTexts
}
