import type { Vehicle } from '@/domain/vehicle/vehicle'

const VehicleCustomsRow = (_props: { vehicle: Vehicle }): null => null

export default VehicleCustomsRow
