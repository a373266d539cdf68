import {
  ListTemplate,
  MessageTemplate,
  SearchTemplate,
  type BackButton,
  type DefaultRow,
  type ImageButton,
  type MapButtons,
  type MapHeaderActions,
  type TextButton,
} from '@iternio/react-native-auto-play'
import { Platform } from 'react-native'
import type { SendCommand } from '../CarDisplay'
import type { CarButton, CarIconButton, CarList, CarMessage, CarRow, CarSearch, CarToolbar } from '../CarView'
import { toIconImage, toMapButtonImage } from './images'

const toTextButton = ({ label, command }: CarButton, sendCommand: SendCommand): TextButton => ({
  type: 'text',
  title: label,
  onPress: () => sendCommand(command),
})

const toImageButton = ({ icon, command }: CarIconButton, sendCommand: SendCommand): ImageButton => ({
  type: 'image',
  image: toIconImage(icon),
  onPress: () => sendCommand(command),
})

/** Replaces the car's own Back, which would remove the template without a change in the store. */
const createBackButton = (sendCommand: SendCommand): BackButton => ({
  type: 'back',
  onPress: () => sendCommand({ type: 'showMap' }),
})

export const toHeaderActions = (
  { mainButton, searchButton, iconButtons }: CarToolbar,
  sendCommand: SendCommand,
): MapHeaderActions<unknown> => {
  const main = toTextButton(mainButton, sendCommand)
  const search = toImageButton(searchButton, sendCommand)
  const [first, second] = iconButtons.map((button) => toImageButton(button, sendCommand))
  if (!first) {
    return { android: [search, main], ios: { leadingNavigationBarButtons: [main, search] } }
  }
  const icons: [ImageButton] | [ImageButton, ImageButton] = second ? [first, second] : [first]
  return {
    android: second ? [search, first, second, main] : [search, first, main],
    ios: { leadingNavigationBarButtons: [main, search], trailingNavigationBarButtons: icons },
  }
}

/** Android Auto sends gestures only with a pan button, and CarPlay allows just two other buttons while it pans. */
export const createMapButtons = (sendCommand: SendCommand): MapButtons<unknown> => [
  { type: 'pan', image: toMapButtonImage('arrow-all') },
  { type: 'custom', image: toMapButtonImage('plus'), onPress: () => sendCommand({ type: 'zoomMap', zoomDelta: 1 }) },
  { type: 'custom', image: toMapButtonImage('minus'), onPress: () => sendCommand({ type: 'zoomMap', zoomDelta: -1 }) },
]

export const toRows = (rows: CarRow[], sendCommand: SendCommand): DefaultRow<unknown>[] =>
  rows.map(({ icon, label, detail, command }) => ({
    type: 'default',
    title: { text: label },
    detailedText: detail ? { text: detail } : undefined,
    image: toIconImage(icon),
    onPress: () => sendCommand(command),
  }))

export const createListTemplate = ({ title, sections }: CarList, sendCommand: SendCommand): ListTemplate => {
  const backButton = createBackButton(sendCommand)
  return new ListTemplate({
    title: { text: title },
    headerActions: { android: { startHeaderAction: backButton }, ios: { backButton } },
    sections: sections.map((section) => ({
      type: 'default',
      title: section.title,
      items: toRows(section.rows, sendCommand),
    })),
  })
}

export const createSearchTemplate = (
  { title, rows }: CarSearch,
  sendCommand: SendCommand,
  onDidAppear: () => void,
): SearchTemplate => {
  const sendQuery = (query: string): void => sendCommand({ type: 'searchText', query })
  return new SearchTemplate({
    title: { text: title },
    searchHint: title,
    headerActions: { android: { startHeaderAction: createBackButton(sendCommand) } },
    results: { type: 'default', items: toRows(rows, sendCommand) },
    onSearchTextChanged: sendQuery,
    onSearchTextSubmitted: sendQuery,
    onDidAppear,
  })
}

export const createMessageTemplate = (
  { icon, title, text, buttons }: CarMessage,
  sendCommand: SendCommand,
): MessageTemplate => {
  const [first, second] = buttons.map((button) => toTextButton(button, sendCommand))
  const actions: [TextButton] | [TextButton, TextButton] = second ? [first, second] : [first]
  return new MessageTemplate({
    title: { text: title },
    // A CarPlay alert has a single text.
    message: { text: Platform.OS === 'ios' ? `${title}\n${text}` : text },
    image: toIconImage(icon),
    headerActions: { startHeaderAction: createBackButton(sendCommand) },
    actions: { android: actions, ios: actions },
  })
}
