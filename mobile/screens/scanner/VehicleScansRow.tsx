import type { Vehicle } from '@/domain/vehicle/vehicle'

const VehicleScansRow = (_props: { vehicle: Vehicle }): null => null

export default VehicleScansRow
