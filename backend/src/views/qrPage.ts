import { type Language, LANGUAGES, NOTICE_REASONS } from '@/domain/notices'
import { translateMessage } from '@/lang/i18n'
import type { MessageKey } from '@/lang/messages'
import type { NoticeForm } from '@/schemas/qrPageSchemas'
import { type IconName, renderIcon } from '@/views/icons'
import { getStylesheet } from '@/views/stylesheet'
import { templates } from '@/views/templates'

type PageStatus = 'sent' | 'tryLater' | 'inactive' | 'failure'

export interface PageContext {
  language: Language
  /** The path of the card's form. */
  cardPath: string
}

interface StatusOptions {
  status: PageStatus
  retryMinutes?: number
  /** The page's button submits this form again. */
  failedForm?: NoticeForm
}

const STATUS_LAYOUTS: Record<PageStatus, { icon: IconName; tone: string; actionKey?: MessageKey }> = {
  sent: { icon: 'check', tone: 'success', actionKey: 'sendAnother' },
  tryLater: { icon: 'clock', tone: 'warning', actionKey: 'tryAgain' },
  inactive: { icon: 'inactiveCard', tone: 'primary' },
  failure: { icon: 'error', tone: 'danger', actionKey: 'tryAgain' },
}

const LANGUAGE_LINKS = LANGUAGES.map((language) => ({
  language,
  name: translateMessage(language, 'languageName'),
  label: translateMessage(language, 'languageLabel'),
}))

const renderPage = (templateName: string, { language, cardPath }: PageContext, values: object): string =>
  templates.render(templateName, {
    language,
    cardPath,
    formAction: `${cardPath}/notice?lang=${language}`,
    languageLinks: LANGUAGE_LINKS,
    stylesheet: getStylesheet(language),
    renderIcon,
    t: (key: MessageKey) => translateMessage(language, key),
    ...values,
  })

export const renderFormPage = (context: PageContext, options: { submissionId: string; isInvalid: boolean }): string =>
  renderPage('@form', context, {
    ...options,
    path: context.cardPath,
    title: translateMessage(context.language, 'formTitle'),
    reasons: NOTICE_REASONS,
  })

export const renderStatusPage = (context: PageContext, { status, retryMinutes, failedForm }: StatusOptions): string =>
  renderPage('@status', context, {
    ...STATUS_LAYOUTS[status],
    failedForm,
    path: status === 'sent' ? `${context.cardPath}/sent` : context.cardPath,
    title: translateMessage(context.language, `${status}Title`),
    message: translateMessage(context.language, `${status}Message`, { retryMinutes }),
  })
