import type { Page } from '@playwright/test'

/** Draws a card on a table and returns it as the data URL of a PNG. */
export const drawDocumentPhoto = (page: Page, hue: number): Promise<string> =>
  page.evaluate((cardHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 })
    const context = canvas.getContext('2d')
    const fillBox = (color, x, y, width, height, radius) => {
      context.fillStyle = color
      context.beginPath()
      context.roundRect(x, y, width, height, radius)
      context.fill()
    }
    fillBox('#8A7460', 0, 0, 800, 600, 0)
    context.rotate(-0.03)
    fillBox(`hsl(${cardHue} 45% 92%)`, 60, 100, 660, 420, 28)
    fillBox(`hsl(${cardHue} 50% 45%)`, 60, 100, 660, 84, [28, 28, 0, 0])
    fillBox(`hsl(${cardHue} 25% 75%)`, 100, 225, 160, 200, 12)
    for (const [index, width] of [360, 280, 330, 200, 300].entries()) {
      fillBox(`hsl(${cardHue} 15% 60%)`, 300, 230 + index * 52, width, 18, 9)
    }
    return canvas.toDataURL()
  }, hue)
