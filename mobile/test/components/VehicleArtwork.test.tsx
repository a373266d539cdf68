import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native'
import Svg, { LinearGradient } from 'react-native-svg'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import { BODY_TYPES } from '@/domain/vehicle/vehicle'

describe('VehicleArtwork', () => {
  it.each(BODY_TYPES)('renders body type %s with an aspect ratio of 300:110', (bodyType) => {
    render(<VehicleArtwork bodyType={bodyType} width={150} />)

    expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 150, height: 55 })
  })

  it('is hidden from screen readers', () => {
    render(<VehicleArtwork bodyType="sedan" width={150} />)

    expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true)
  })

  it('uses unique gradient ids in each instance', () => {
    render(
      <>
        <VehicleArtwork bodyType="sedan" width={150} paint="white" />
        <VehicleArtwork bodyType="sedan" width={150} paint="graphite" />
      </>,
    )

    const gradientIds = screen.UNSAFE_getAllByType(LinearGradient).map((gradient) => gradient.props.id)
    expect(new Set(gradientIds).size).toBe(4)
  })
})
