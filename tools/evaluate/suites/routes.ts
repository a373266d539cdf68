import { getPackDirectory } from '../../mapPack/packDirectory'
import { openPackRouter } from '../../mapPack/routing/openPackRouter'
import { type EvaluationSuite, printCaseResults } from '../evaluation'
import { readRouteCases, toRouteRequest } from '../routing/routeCases'
import { scoreRouteCase } from '../routing/scoreRouteCase'

const evaluateRoutes: EvaluationSuite = (casesPath) => {
  const router = openPackRouter(getPackDirectory())
  const cases = readRouteCases(casesPath)
  printCaseResults(cases.map((routeCase) => scoreRouteCase(routeCase, router.findRoute(toRouteRequest(routeCase)))))
}

export default evaluateRoutes
