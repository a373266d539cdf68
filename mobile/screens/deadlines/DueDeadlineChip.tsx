import type { Vehicle } from '@/domain/vehicle/vehicle'

const DueDeadlineChip = (_props: { vehicle: Vehicle }): null => null

export default DueDeadlineChip
