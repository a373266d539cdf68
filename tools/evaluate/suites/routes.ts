import { getPackDirectory } from '../../mapPack/packDirectory'
import { openPackRouter } from '../../mapPack/routing/openPackRouter'
import { type EvaluationSuite, printCaseResults } from '../evaluation'
import { readCases, routeCaseSchema, toRouteRequest } from '../routing/routeCases'
import { scoreRouteCase } from '../routing/scoreRouteCase'

const evaluateRoutes: EvaluationSuite = (casesPath) => {
  const router = openPackRouter(getPackDirectory())
  const cases = readCases(casesPath, routeCaseSchema)
  printCaseResults(cases.map((routeCase) => scoreRouteCase(routeCase, router.findRoute(toRouteRequest(routeCase)))))
}

export default evaluateRoutes
