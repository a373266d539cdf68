import type { ReactElement } from 'react'
import AppText from '../AppText'
import Card from '../Card'
import SectionHeader from '../SectionHeader'

interface TextSectionProps {
  title: string
  text: string
}

const TextSection = ({ title, text }: TextSectionProps): ReactElement => (
  <>
    <SectionHeader title={title} />
    <Card>
      <AppText>{text}</AppText>
    </Card>
  </>
)

export default TextSection
