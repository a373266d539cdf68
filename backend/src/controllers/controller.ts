import type { Request, Response } from 'express'

import type { Dependencies } from '@/dependencies'

/** Binds dependencies to a request handler. It throws on failure; the error middleware writes the response. */
export type Controller<Body> = (
  dependencies: Dependencies,
) => (request: Request, response: Response<Body>) => Promise<void>
