export const createCarScreenFakes = () => ({})
