import { buffer } from 'node:stream/consumers'
import { parseArgs } from 'node:util'

import { parse as parseYaml } from 'yaml'

import { loadConfig } from '@/config/env.config'
import { createDependencies } from '@/dependencies'
import { insertNews } from '@/models/News'
import { type NewsTexts, newsTextsSchema } from '@/schemas/noticeSchemas'
import { checkDatabase } from '@/utils/database'
import { formatIssues, OperatorError } from '@/utils/errors'
import { getFileArgument, openInputFile } from '@/utils/openInputFile'
import { runMain } from '@/utils/process'

const USAGE = 'Usage: npm run publish:news -- <file.yaml>. The file has a title and a body under each of ka, en and ru.'

const parseDocument = (bytes: Buffer): unknown => {
  try {
    // The failsafe schema reads every value as text, also a title such as 2027.
    return parseYaml(new TextDecoder('utf-8', { fatal: true }).decode(bytes), { schema: 'failsafe' })
  } catch (error) {
    throw new OperatorError(`The file is not YAML or JSON in UTF-8. ${String(error)}`)
  }
}

const readNewsFile = async (file: string): Promise<NewsTexts> => {
  const result = newsTextsSchema.safeParse(parseDocument(await buffer(openInputFile(file))))
  if (!result.success) {
    throw new OperatorError(`Nothing was published. ${formatIssues(result.error)}`)
  }
  return result.data
}

runMain(async () => {
  const { positionals } = parseArgs({ allowPositionals: true })
  const file = getFileArgument(positionals, USAGE)
  const texts = await readNewsFile(file)
  const config = loadConfig()
  await checkDatabase(config.DATABASE_URL)
  const { database, getCurrentTime } = createDependencies(config)
  try {
    const isNew = await insertNews(database, texts, getCurrentTime())
    console.log(isNew ? `Published "${texts.en.title}".` : `"${texts.en.title}" is already published.`)
  } finally {
    await database.end()
  }
})
