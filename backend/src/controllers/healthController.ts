import type { Controller } from '@/controllers/controller'
import type { Health } from '@/schemas/healthSchemas'
import { HttpError } from '@/utils/errors'

export const getHealth: Controller<Health> =
  ({ database }) =>
  async (_request, response) => {
    try {
      await database.query('SELECT 1')
    } catch (error) {
      throw new HttpError('service_unavailable', 'The database is unreachable', { cause: error })
    }
    response.json({ status: 'ok' })
  }
