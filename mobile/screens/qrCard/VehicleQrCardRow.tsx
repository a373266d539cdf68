import type { Vehicle } from '@/domain/vehicle/vehicle'

const VehicleQrCardRow = (_props: { vehicle: Vehicle }): null => null

export default VehicleQrCardRow
