import type { IconName } from '@/components/Icon'
import type { MessageKey } from '@/lang/i18n'
import type { Locale } from '@/lang/locale'
import type { CarButton, CarCommand, CarMessage } from '../CarView'

interface MessageDefinition {
  icon: IconName
  title: MessageKey
  /** Absent when the caller passes the text. */
  text?: MessageKey
  action?: { label: MessageKey; command: CarCommand }
  closeLabel?: MessageKey
}

const END_TRIP: MessageDefinition = {
  icon: 'close-circle-outline',
  title: 'guidance.endTripTitle',
  text: 'carScreen.endTripMessage',
  action: { label: 'guidance.endTrip', command: { type: 'endTrip' } },
  closeLabel: 'guidance.keepDriving',
}

const MESSAGES = {
  startupFailed: {
    icon: 'alert-circle-outline',
    title: 'common.startupFailedTitle',
    text: 'carScreen.startupFailedMessage',
    closeLabel: 'common.tryAgain',
  },
  actionFailed: { icon: 'alert-circle-outline', title: 'common.crashTitle', text: 'common.crashMessage' },
  missingMap: { icon: 'map-outline', title: 'carScreen.missingMap', text: 'carScreen.downloadMapMessage' },
  damagedMap: { icon: 'map-outline', title: 'mapPack.damaged', text: 'carScreen.downloadMapMessage' },
  noPermission: { icon: 'crosshairs-off', title: 'common.locationDenied', text: 'carScreen.noPermissionMessage' },
  locating: {
    icon: 'crosshairs-question',
    title: 'map.locating',
    text: 'carScreen.locatingMessage',
    closeLabel: 'common.cancel',
  },
  noDestinations: {
    icon: 'star-outline',
    title: 'carScreen.noDestinations',
    text: 'carScreen.noDestinationsMessage',
    action: { label: 'carScreen.search', command: { type: 'showSearch' } },
  },
  noNearbySites: { icon: 'magnify', title: 'map.noResults', text: 'map.noNearbySites' },
  notFound: { icon: 'magnify', title: 'map.noResults', text: 'map.noResultsMessage' },
  noRoute: { icon: 'map-marker-off', title: 'map.noRoute' },
  locked: { icon: 'lock-outline', title: 'carScreen.locked', text: 'carScreen.lockedMessage' },
  occupationLine: {
    icon: 'alert-octagon-outline',
    title: 'carScreen.occupationLine',
    text: 'map.nearOccupationLine',
    action: { label: 'guidance.startDrive', command: { type: 'startTrip', acceptedNotice: 'occupationLine' } },
    closeLabel: 'common.cancel',
  },
  signs: {
    icon: 'alert-outline',
    title: 'guidance.signsTitle',
    text: 'guidance.signsMessage',
    action: { label: 'guidance.startDrive', command: { type: 'startTrip', acceptedNotice: 'signs' } },
    closeLabel: 'common.cancel',
  },
  freeDrive: {
    icon: 'gift-outline',
    title: 'guidance.freeDriveTitle',
    text: 'guidance.freeDriveMessage',
    action: { label: 'guidance.startFreeDrive', command: { type: 'startTrip', acceptedNotice: 'freeDrive' } },
    closeLabel: 'common.cancel',
  },
  endTrip: END_TRIP,
  endLastTrip: { ...END_TRIP, text: 'guidance.endLastTripMessage' },
  arrived: { icon: 'flag-checkered', title: 'guidance.arrived', closeLabel: 'common.done' },
} satisfies Record<string, MessageDefinition>

export const buildMessage = ({ t }: Locale, name: keyof typeof MESSAGES, customText = ''): CarMessage => {
  const { icon, title, text, action, closeLabel = 'common.close' }: MessageDefinition = MESSAGES[name]
  const closeButton: CarButton = { label: t(closeLabel), command: { type: 'showMap' } }
  return {
    kind: 'message',
    icon,
    title: t(title),
    text: text ? t(text) : customText,
    buttons: action ? [{ label: t(action.label), command: action.command }, closeButton] : [closeButton],
  }
}
