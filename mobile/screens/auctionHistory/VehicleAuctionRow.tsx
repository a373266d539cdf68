import type { Vehicle } from '@/domain/vehicle/vehicle'

const VehicleAuctionRow = (_props: { vehicle: Vehicle }): null => null

export default VehicleAuctionRow
