export const createDeadlinesFakes = () => ({})
