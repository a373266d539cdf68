export const createDestinationsFakes = () => ({})
