export const createMapPackFakes = () => ({})
