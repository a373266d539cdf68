import { getPackDirectory } from '../../mapPack/packDirectory'
import { openPackRouter } from '../../mapPack/routing/openPackRouter'
import { type EvaluationSuite, printCaseResults } from '../evaluation'
import { readNoRouteCases, toRouteRequest } from '../routing/routeCases'
import { scoreNoRouteCase } from '../routing/scoreRouteCase'

const evaluateRefusals: EvaluationSuite = (casesPath) => {
  const router = openPackRouter(getPackDirectory())
  const cases = readNoRouteCases(casesPath)
  printCaseResults(cases.map((routeCase) => scoreNoRouteCase(routeCase, router.findRoute(toRouteRequest(routeCase)))))
}

export default evaluateRefusals
