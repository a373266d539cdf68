import type { Vehicle } from '@/domain/vehicle/vehicle'

const VehicleDeadlinesSection = (_props: { vehicle: Vehicle }): null => null

export default VehicleDeadlinesSection
