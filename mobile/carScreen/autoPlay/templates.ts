import {
  ListTemplate,
  MessageTemplate,
  type BackButton,
  type ImageButton,
  type MapHeaderActions,
  type TextButton,
} from '@iternio/react-native-auto-play'
import { Platform } from 'react-native'
import type { SendCommand } from '../CarDisplay'
import type { CarButton, CarIconButton, CarList, CarMessage, CarToolbar } from '../CarView'
import { toIconImage } from './images'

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
  { mainButton, iconButtons }: CarToolbar,
  sendCommand: SendCommand,
): MapHeaderActions<unknown> => {
  const main = toTextButton(mainButton, sendCommand)
  if (!iconButtons) {
    return { android: [main], ios: { leadingNavigationBarButtons: [main] } }
  }
  const [first, second] = iconButtons.map((button) => toImageButton(button, sendCommand))
  return {
    android: [first, second, main],
    ios: { leadingNavigationBarButtons: [main], trailingNavigationBarButtons: [first, second] },
  }
}

export const createListTemplate = ({ title, sections }: CarList, sendCommand: SendCommand): ListTemplate => {
  const backButton = createBackButton(sendCommand)
  return new ListTemplate({
    title: { text: title },
    headerActions: { android: { startHeaderAction: backButton }, ios: { backButton } },
    sections: sections.map((section) => ({
      type: 'default',
      title: section.title,
      items: section.rows.map(({ icon, label, detail, command }) => ({
        type: 'default',
        title: { text: label },
        detailedText: detail ? { text: detail } : undefined,
        image: toIconImage(icon),
        onPress: () => sendCommand(command),
      })),
    })),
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
