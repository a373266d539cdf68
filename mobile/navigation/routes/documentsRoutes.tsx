export type DocumentsRouteParams = Record<never, never>

export const documentsRoutes = <></>
