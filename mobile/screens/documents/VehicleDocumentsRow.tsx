import type { Vehicle } from '@/domain/vehicle/vehicle'

const VehicleDocumentsRow = (_props: { vehicle: Vehicle }): null => null

export default VehicleDocumentsRow
