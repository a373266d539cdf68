import type { CarIconButton, CarToolbar } from '../CarView'
import type { CarInputs } from './carInputs'

export const buildToolbar = ({ locale: { t }, trip, isMuted, isOverview, cameraOffset }: CarInputs): CarToolbar => {
  const searchButton: CarIconButton = { icon: 'magnify', label: t('carScreen.search'), command: { type: 'showSearch' } }
  const recenterButton: CarIconButton = {
    icon: 'navigation',
    label: t('guidance.recenter'),
    command: { type: 'recenterMap' },
  }
  const isFollowing = !isOverview && !cameraOffset.drag

  if (!trip) {
    return {
      mainButton: { label: t('map.whereTo'), command: { type: 'showDestinations' } },
      searchButton,
      iconButtons: isFollowing ? [] : [recenterButton],
    }
  }
  return {
    mainButton: { label: t('guidance.endTrip'), command: { type: 'askToEndTrip' } },
    searchButton,
    iconButtons: [
      {
        icon: isMuted ? 'volume-off' : 'volume-high',
        label: t(isMuted ? 'guidance.unmute' : 'guidance.mute'),
        command: { type: 'toggleMute' },
      },
      isFollowing
        ? { icon: 'map-marker-path', label: t('guidance.overview'), command: { type: 'showOverview' } }
        : recenterButton,
    ],
  }
}
