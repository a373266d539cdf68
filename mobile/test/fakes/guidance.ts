export const createGuidanceFakes = () => ({})
