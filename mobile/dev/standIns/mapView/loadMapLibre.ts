import type * as MapLibre from 'maplibre-gl'
import { FileSource, PMTiles, Protocol } from 'pmtiles'
import { cacheSuccess } from '@/utils/cacheSuccess'
import { browserMapPackFiles, getStoredFile, PACK_URL_SCHEME } from '../browserMapPackFiles'

const removeDirectoryUrl = (url: string): string => url.replace(browserMapPackFiles.getDirectoryUrl(), '')

const readPackFile: MapLibre.AddProtocolAction = async ({ url, type }) => {
  const file = await getStoredFile(removeDirectoryUrl(url))
  return { data: type === 'json' ? JSON.parse(await file.text()) : await file.arrayBuffer() }
}

const createTileReader = (): MapLibre.AddProtocolAction => {
  const protocol = new Protocol()
  return async (request, abortController) => {
    // The form is pmtiles://<stored name>, followed by /z/x/y for a tile.
    const url = removeDirectoryUrl(request.url)
    const storedName = url.split('/')[2]
    if (request.type === 'json') {
      protocol.add(new PMTiles(new FileSource(await getStoredFile(storedName))))
    }
    return protocol.tilev4({ ...request, url }, abortController) as ReturnType<MapLibre.AddProtocolAction>
  }
}

/** Loads maplibre-gl from `public/`, outside the bundle, because it starts its worker from a file beside its own. */
export const loadMapLibre = cacheSuccess(async (): Promise<typeof MapLibre> => {
  const moduleUrl = '/maplibre/maplibre-gl.mjs'
  const mapLibre: typeof MapLibre = await import(/* @metro-ignore */ moduleUrl)
  mapLibre.addProtocol(PACK_URL_SCHEME, readPackFile)
  mapLibre.addProtocol('pmtiles', createTileReader())
  document.head.append(
    Object.assign(document.createElement('link'), { rel: 'stylesheet', href: '/maplibre/maplibre-gl.css' }),
  )
  return mapLibre
})
