import { useState, type ReactElement } from 'react'
import TextField from '@/components/forms/TextField'
import { openSharedText } from '@/navigation/links/destinationsLinks'
import { SAMPLE_SHORT_LINK } from '../standIns/simulatedShareTarget'
import PanelSection from './PanelSection'

const SharedLinkSection = (): ReactElement => {
  const [text, setText] = useState('')
  return (
    <PanelSection
      title="Share from another app"
      actions={{
        'Share this text': () => openSharedText(text),
        'Yandex link': () => openSharedText('https://yandex.com.ge/maps/?ll=41.63942%2C41.65597&z=17'),
        'geo: link': () => openSharedText('geo:0,0?q=41.84228,44.72097(Svetitskhoveli)'),
        'Short link': () => openSharedText(`Bagrati Cathedral\n${SAMPLE_SHORT_LINK}`),
        'Plus code': () => openSharedText('MRX8+2M Tbilisi'),
      }}
    >
      <TextField label="Shared link or text" value={text} onChangeText={setText} autoCapitalize="none" />
    </PanelSection>
  )
}

export default SharedLinkSection
