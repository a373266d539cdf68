import { applyReroute } from '@/domain/guidance/rerouting'
import { getTripProgress } from '@/domain/guidance/tripProgress'
import { createGridRoute, createHazard, createStraightRoute, startDrive } from '../../support/drives'

const CAMERA = createHazard('speedCamera', 1000, 60)
const SECTION = { startM: 1000, endM: 3000, limitKmh: 60 }

const driveNorth = (fields, endM = 2000, speedMps = 15) =>
  startDrive(createStraightRoute(fields)).followRoute(0, endM, speedMps)

describe('camera warnings', () => {
  it('field report 5: warns of each camera that the router ties to the route, with or without a limit', () => {
    const drive = driveNorth({ hazards: [CAMERA, createHazard('speedCamera', 1800)] })

    expect(drive.listSentencesWith('speedCamera')).toEqual([
      ['in300', 'speedCamera', 'speedLimit', 'limit60'],
      ['in300', 'speedCamera'],
    ])
  })

  it('field report 6: warns once of a camera that is mapped twice', () => {
    const drive = driveNorth({ hazards: [CAMERA, createHazard('speedCamera', 1015, 60)] })

    expect(drive.listSentencesWith('speedCamera')).toHaveLength(1)
  })

  it('field report 6: says and shows nothing of a camera behind the car', () => {
    const drive = startDrive(createStraightRoute({ hazards: [CAMERA] })).followRoute(1005, 1100)

    expect(drive.listSentencesWith('speedCamera')).toEqual([])
    expect(getTripProgress(drive.state).warning).toBeNull()
  })

  it('field report 6: does not repeat the warning on a new route past the same camera', () => {
    const drive = driveNorth({ hazards: [CAMERA] }, 750)
    const newRoute = createGridRoute(
      [
        [0, 750],
        [0, 3000],
      ],
      { hazards: [{ ...CAMERA, distanceM: 250 }] },
    )

    drive.applyStep(applyReroute(drive.state, newRoute)).followRoute(15, 500)

    expect(drive.listSentencesWith('speedCamera')).toHaveLength(1)
  })

  it('warns again on a second pass', () => {
    const route = createGridRoute(
      [
        [0, 0],
        [0, 2000],
        [0, 200],
      ],
      { hazards: [CAMERA, { ...CAMERA, distanceM: 3000 }] },
    )

    expect(startDrive(route).followRoute(0, 3200).listSentencesWith('speedCamera')).toHaveLength(2)
  })

  it('tells a speeding driver to slow down', () => {
    expect(driveNorth({ hazards: [CAMERA] }, 2000, 25).listSentencesWith('speedCamera')).toEqual([
      ['in500', 'speedCamera', 'speedLimit', 'limit60', 'slowDown'],
    ])
  })
})

describe('other road prompts', () => {
  it.each([
    ['speedBump', { hazards: [createHazard('speedBump', 1000)] }, 'in100'],
    ['levelCrossing', { hazards: [createHazard('levelCrossing', 1000)] }, 'in200'],
    ['mountainPass', { hazards: [createHazard('mountainPass', 1000)] }, 'in200'],
    ['bridge', { bridges: [{ startM: 1000, endM: 1200 }] }, 'in150'],
    ['tunnel', { tunnels: [{ startM: 990, endM: 1200 }] }, 'in200'],
  ])('announces a %s', (clipId, fields, expectedDistance) => {
    expect(driveNorth(fields, 2000, 16).listSentencesWith(clipId)).toEqual([[expectedDistance, clipId]])
  })

  it('ignores a culvert', () => {
    expect(driveNorth({ bridges: [{ startM: 1000, endM: 1010 }] }).listSentencesWith('bridge')).toEqual([])
  })

  it('announces an altitude once on a road that undulates around it', () => {
    const elevationProfile = [1480, 1510, 1490, 1520, 2010].map((elevationM, index) => ({
      distanceM: index * 450,
      elevationM,
    }))

    expect(driveNorth({ elevationProfile }).listSentencesWith('altitude')).toEqual([
      ['altitude', 'altitude1500'],
      ['altitude', 'altitude2000'],
    ])
  })
})

describe('average-speed sections', () => {
  it('announces the start and the end', () => {
    expect(driveNorth({ averageSpeedSections: [SECTION] }, 4000).sentences.slice(1)).toEqual([
      ['in300', 'sectionStart', 'speedLimit', 'limit60'],
      ['sectionEnd'],
    ])
  })

  it('does not announce the end of a section that runs into the next', () => {
    const averageSpeedSections = [SECTION, { ...SECTION, startM: 3000, endM: 4900 }]

    expect(driveNorth({ averageSpeedSections }, 4000).listSentencesWith('sectionEnd')).toEqual([])
  })

  it('averages over time since the start of the section', () => {
    const drive = driveNorth({ averageSpeedSections: [SECTION] }, 2000, 20).followRoute(2010, 2500, 10)

    expect(getTripProgress(drive.state).section.averageKmh).toBeCloseTo(54, 0)
  })

  it('warns once of an average above the limit', () => {
    expect(driveNorth({ averageSpeedSections: [SECTION] }, 4000, 20).listSentencesWith('averageTooHigh')).toHaveLength(
      1,
    )
  })

  it('shows no average after the section', () => {
    expect(getTripProgress(driveNorth({ averageSpeedSections: [SECTION] }, 3100).state).section).toBeNull()
  })
})
