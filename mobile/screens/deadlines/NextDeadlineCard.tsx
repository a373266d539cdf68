import type { Vehicle } from '@/domain/vehicle/vehicle'

const NextDeadlineCard = (_props: { vehicle: Vehicle }): null => null

export default NextDeadlineCard
