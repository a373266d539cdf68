/** Returns the server's address. Expo inlines `EXPO_PUBLIC_*` variables when it bundles the app. */
export const getApiUrl = (): string => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; see mobile/.env.example')
  }
  return apiUrl
}
