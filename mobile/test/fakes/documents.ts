export const createDocumentsFakes = () => ({})
