import type { CarToolbar, CarView } from '../CarView'
import { buildGuidance } from './buildGuidance'
import { buildPage } from './buildPage'
import type { CarInputs } from './carInputs'

const buildToolbar = ({ locale: { t }, trip, isMuted, isOverview }: CarInputs): CarToolbar => {
  if (!trip) {
    return { mainButton: { label: t('map.whereTo'), command: { type: 'showDestinations' } }, iconButtons: null }
  }
  return {
    mainButton: { label: t('guidance.endTrip'), command: { type: 'askToEndTrip' } },
    iconButtons: [
      {
        icon: isMuted ? 'volume-off' : 'volume-high',
        label: t(isMuted ? 'guidance.unmute' : 'guidance.mute'),
        command: { type: 'toggleMute' },
      },
      {
        icon: isOverview ? 'navigation' : 'map-marker-path',
        label: t(isOverview ? 'guidance.recenter' : 'guidance.overview'),
        command: { type: 'toggleOverview' },
      },
    ],
  }
}

export const buildCarView = (inputs: CarInputs): CarView => ({
  toolbar: buildToolbar(inputs),
  guidance: buildGuidance(inputs),
  page: buildPage(inputs),
})
