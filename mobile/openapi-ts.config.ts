import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: '../backend/openapi.yaml',
  output: { path: 'services/generated', entryFile: false },
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
})
