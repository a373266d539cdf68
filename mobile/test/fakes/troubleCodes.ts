export const createTroubleCodesFakes = () => ({})
