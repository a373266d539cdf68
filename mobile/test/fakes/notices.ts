export const createNoticesFakes = () => ({})
