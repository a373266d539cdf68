export const createParkingFakes = () => ({})
