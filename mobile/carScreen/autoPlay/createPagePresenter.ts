import { HybridAutoPlay, type MapTemplate } from '@iternio/react-native-auto-play'
import type { SendCommand } from '../CarDisplay'
import type { CarPage, CarPreview } from '../CarView'
import { createChangeDetector } from './createChangeDetector'
import type { GuidancePresenter } from './createGuidancePresenter'
import { createListTemplate, createMessageTemplate } from './templates'
import { toRouteChoice } from './trips'

const PREVIEW_ID = 'preview'

/** The car works out a preview's arrival time itself, so a new minute must not reopen the preview. */
const omitArrivalTime = (page: CarPage | null): CarPage | null =>
  page?.kind === 'preview' ? { ...page, route: { ...page.route, arrivalTime: '' } } : page

/** Returns a function that keeps at most one template above the map. Its calls must not overlap. */
export const createPagePresenter = (
  mapTemplate: MapTemplate,
  { stopNavigation }: GuidancePresenter,
  sendCommand: SendCommand,
): ((page: CarPage | null) => Promise<void>) => {
  const shownPage = createChangeDetector()
  let openKind: CarPage['kind'] | null = null

  const openPreview = ({ route, note, arrivalLabel, startButton }: CarPreview): void => {
    mapTemplate.showTripSelector({
      trips: [{ id: PREVIEW_ID, routeChoices: [toRouteChoice(PREVIEW_ID, route, note)] }],
      textConfig: {
        startButtonTitle: startButton.label,
        travelEstimatesTitle: arrivalLabel,
        // These two buttons appear only with alternative routes.
        additionalRoutesButtonTitle: '',
        overviewButtonTitle: '',
      },
      onTripSelected: () => undefined,
      onTripStarted: () => {
        // The library has already started a navigation session, although a notice may still block the trip.
        stopNavigation()
        sendCommand(startButton.command)
      },
      onBackPressed: () => sendCommand({ type: 'showMap' }),
    })
  }

  const closePage = async (): Promise<void> => {
    if (openKind === 'preview') {
      mapTemplate.hideTripSelector()
    } else if (openKind) {
      await HybridAutoPlay.popToRootTemplate(false)
    }
    openKind = null
  }

  const openPage = async (page: CarPage): Promise<void> => {
    openKind = page.kind
    if (page.kind === 'preview') {
      openPreview(page)
    } else if (page.kind === 'list') {
      await createListTemplate(page, sendCommand).push()
    } else {
      await createMessageTemplate(page, sendCommand).push()
    }
  }

  return async (page) => {
    if (!shownPage.hasChanged(omitArrivalTime(page))) {
      return
    }
    try {
      await closePage()
      if (page) {
        await openPage(page)
      }
    } catch (error) {
      shownPage.resetValue()
      throw error
    }
  }
}
