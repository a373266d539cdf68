import type { Database } from 'sql.js'

/** Ids of vPIC's `Element` table. */
export const ELEMENTS = {
  bodyClass: 5,
  displacementCc: 11,
  displacementLitres: 13,
  engineModel: 18,
  primaryFuel: 24,
  model: 28,
  secondaryFuel: 66,
  otherEngineInfo: 129,
} as const

export interface SchemaUsage {
  wmi: string
  schemaId: number
  yearFrom: number
  yearTo: number | null
}

export interface VpicPattern {
  schemaId: number
  keys: string
  elementId: number
  attribute: string
  /** 1 when the value belongs to the engine model that the pattern names, 0 when the pattern states it. */
  isInherited: number
}

export interface VpicModel {
  modelId: number
  make: string
  model: string
}

const PASSENGER_VEHICLE_TYPES = `'Passenger Car', 'Multipurpose Passenger Vehicle (MPV)'`
/** vPIC files pickups, and vans such as the Sprinter and the Transit, under these types. */
const COMMERCIAL_VEHICLE_TYPES = `'Truck', 'Bus', 'Incomplete Vehicle'`

const selectRows = <Row>(database: Database, sql: string): Row[] => {
  const statement = database.prepare(sql)
  const rows: Row[] = []
  while (statement.step()) {
    rows.push(statement.getAsObject() as Row)
  }
  statement.free()
  return rows
}

/** Selects the schemas of cars and MPVs, and of the commercial vehicles of makes that also build those. */
export const selectSchemaUsages = (database: Database): SchemaUsage[] =>
  selectRows(
    database,
    `WITH TypedWmi AS (
       SELECT Wmi.Id, Wmi.Wmi, VehicleType.Name AS VehicleType, Wmi_Make.MakeId
       FROM Wmi
       JOIN VehicleType ON VehicleType.Id = Wmi.VehicleTypeId
       LEFT JOIN Wmi_Make ON Wmi_Make.WmiId = Wmi.Id
     )
     SELECT DISTINCT Wmi AS wmi, VinSchemaId AS schemaId, YearFrom AS yearFrom, YearTo AS yearTo
     FROM TypedWmi
     JOIN Wmi_VinSchema ON Wmi_VinSchema.WmiId = TypedWmi.Id
     WHERE VehicleType IN (${PASSENGER_VEHICLE_TYPES})
        OR (VehicleType IN (${COMMERCIAL_VEHICLE_TYPES})
            AND MakeId IN (SELECT MakeId FROM TypedWmi WHERE VehicleType IN (${PASSENGER_VEHICLE_TYPES})))
     ORDER BY wmi, yearFrom DESC, schemaId DESC`,
  )

export const selectPatterns = (database: Database, schemaIds: number[]): VpicPattern[] =>
  selectRows(
    database,
    `WITH SchemaPattern AS (SELECT * FROM Pattern WHERE VinSchemaId IN (${schemaIds.join()}))
     SELECT VinSchemaId AS schemaId, Keys AS keys, ElementId AS elementId, AttributeId AS attribute, 0 AS isInherited
     FROM SchemaPattern
     WHERE ElementId IN (${Object.values(ELEMENTS).join()})
     UNION
     SELECT VinSchemaId, Keys, EngineModelPattern.ElementId, EngineModelPattern.AttributeId, 1
     FROM SchemaPattern
     JOIN EngineModel ON EngineModel.Name = trim(SchemaPattern.AttributeId) COLLATE NOCASE
     JOIN EngineModelPattern ON EngineModelPattern.EngineModelId = EngineModel.Id
     WHERE SchemaPattern.ElementId = ${ELEMENTS.engineModel}
     ORDER BY schemaId, keys, isInherited, elementId`,
  )

export const selectModels = (database: Database): VpicModel[] =>
  selectRows(
    database,
    `SELECT Model.Id AS modelId, trim(Make.Name) AS make, trim(Model.Name) AS model
     FROM Model
     JOIN Make_Model ON Make_Model.ModelId = Model.Id
     JOIN Make ON Make.Id = Make_Model.MakeId
     ORDER BY make, model`,
  )

export const selectSourceDate = (database: Database): string =>
  selectRows<{ sourceDate: string }>(database, 'SELECT date(max(CreatedOn)) AS sourceDate FROM Pattern')[0].sourceDate
