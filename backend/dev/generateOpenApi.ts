import { writeFileSync } from 'node:fs'
import path from 'node:path'

import { generateOpenApiYaml } from '@/schemas'

writeFileSync(path.join(__dirname, '../openapi.yaml'), generateOpenApiYaml())
