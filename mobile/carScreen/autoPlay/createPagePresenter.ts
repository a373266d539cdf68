import { HybridAutoPlay, type MapTemplate, type SearchTemplate } from '@iternio/react-native-auto-play'
import type { SendCommand } from '../CarDisplay'
import type { CarPage, CarPreview, CarSearch } from '../CarView'
import { createChangeDetector } from './createChangeDetector'
import type { GuidancePresenter } from './createGuidancePresenter'
import { createListTemplate, createMessageTemplate, createSearchTemplate, toRows } from './templates'
import { toRouteChoice } from './trips'

const PREVIEW_ID = 'preview'

/** The car works out a preview's arrival time itself, so a new minute must not reopen the preview. */
const omitArrivalTime = (page: CarPage | null): CarPage | null =>
  page?.kind === 'preview' ? { ...page, route: { ...page.route, arrivalTime: '' } } : page

export interface PagePresenter {
  /** Keeps at most one page above the map. Calls must not overlap. */
  showPage(page: CarPage | null): Promise<void>
  /** CarPlay reports the Cancel button of its search only by showing the map again. */
  handleMapAppear(): void
}

export const createPagePresenter = (
  mapTemplate: MapTemplate,
  { stopNavigation }: GuidancePresenter,
  sendCommand: SendCommand,
): PagePresenter => {
  const shownPage = createChangeDetector()
  let openKind: CarPage['kind'] | null = null
  let searchTemplate: SearchTemplate | null = null
  let hasSearchAppeared = false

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

  const openSearch = async (search: CarSearch): Promise<void> => {
    hasSearchAppeared = false
    const template = createSearchTemplate(search, sendCommand, () => {
      hasSearchAppeared = true
    })
    await template.push()
    searchTemplate = template
  }

  const closePage = async (): Promise<void> => {
    searchTemplate = null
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
    } else if (page.kind === 'search') {
      await openSearch(page)
    } else if (page.kind === 'list') {
      await createListTemplate(page, sendCommand).push()
    } else {
      await createMessageTemplate(page, sendCommand).push()
    }
  }

  const showPage = async (page: CarPage | null): Promise<void> => {
    if (!shownPage.hasChanged(omitArrivalTime(page))) {
      return
    }
    try {
      if (page?.kind === 'search' && searchTemplate) {
        await searchTemplate.updateSearchResults({ type: 'default', items: toRows(page.rows, sendCommand) })
        return
      }
      await closePage()
      if (page) {
        await openPage(page)
      }
    } catch (error) {
      shownPage.resetValue()
      throw error
    }
  }

  const handleMapAppear = (): void => {
    if (searchTemplate && hasSearchAppeared) {
      sendCommand({ type: 'showMap' })
    }
  }

  return { showPage, handleMapAppear }
}
