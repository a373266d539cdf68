import { runBackendScript } from '../../utils/runBackendScript'

const evaluateValuation = (listingsPath: string): void => runBackendScript('evaluate:valuation', [listingsPath])

export default evaluateValuation
