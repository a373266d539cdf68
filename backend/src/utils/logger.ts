import winston from 'winston'

export type Logger = winston.Logger

const UUID_OR_VIN_PATTERN = /\b(?:[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|(?=[a-z]*\d)[a-hj-npr-z\d]{17})\b/gi

// A library's error message can quote the value that it failed on.
const redactIdentifiers = winston.format((entry) => {
  entry.message = String(entry.message).replace(UUID_OR_VIN_PATTERN, '[redacted]')
  return entry
})

/** Writes one JSON object a line. */
export const createLogger = (level: string, stream: NodeJS.WritableStream = process.stdout): Logger =>
  winston.createLogger({
    level,
    format: winston.format.combine(redactIdentifiers(), winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  })
