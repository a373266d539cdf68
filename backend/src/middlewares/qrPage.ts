import { hash } from 'node:crypto'

import type { Request, RequestHandler } from 'express'
import { contentSecurityPolicy } from 'helmet'

import { type Language, LANGUAGES } from '@/domain/notices'
import type { ErrorSender } from '@/middlewares/errorHandler'
import { noticeFormSchema } from '@/schemas/qrPageSchemas'
import { type PageContext, renderStatusPage } from '@/views/qrPage'
import { getStylesheet } from '@/views/stylesheet'

/** A browser that accepts none of the three languages most likely belongs to a visitor to Georgia. */
const FALLBACK_LANGUAGE = 'en'

const parseLanguage = (value: unknown): Language | undefined => LANGUAGES.find((language) => language === value)

export const getPageContext = (request: Request): PageContext => ({
  cardPath: `/qr/${encodeURIComponent(String(request.params.token))}`,
  language:
    parseLanguage(request.query.lang) ?? parseLanguage(request.acceptsLanguages(...LANGUAGES)) ?? FALLBACK_LANGUAGE,
})

export const pageHeaders: RequestHandler[] = [
  // Helmet's default policy upgrades the form's request to HTTPS, which fails on a local network.
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: LANGUAGES.map((language) => `'sha256-${hash('sha256', getStylesheet(language), 'base64')}'`),
      fontSrc: "'self'",
      imgSrc: 'data:',
      formAction: "'self'",
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  }),
  (_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
    next()
  },
]

export const sendErrorPage: ErrorSender = ({ code }, request, response) => {
  const context = getPageContext(request)
  if (code === 'not_found') {
    response.send(renderStatusPage(context, { status: 'inactive' }))
  } else if (code === 'rate_limited') {
    const retryMinutes = Math.ceil(Number(response.get('Retry-After')) / 60)
    response.send(renderStatusPage(context, { status: 'tryLater', retryMinutes }))
  } else {
    const { data: failedForm } = noticeFormSchema.safeParse(request.body)
    response.send(renderStatusPage(context, { status: 'failure', failedForm }))
  }
}
