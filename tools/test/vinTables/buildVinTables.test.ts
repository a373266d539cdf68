import initSqlJs from 'sql.js'
import { buildVinTables } from '../../vinTables/buildVinTables'

const VPIC_FIXTURE = `
  CREATE TABLE VehicleType (Id, Name);
  INSERT INTO VehicleType VALUES (2, 'Passenger Car'), (3, 'Truck'), (6, 'Trailer');
  CREATE TABLE Make (Id, Name);
  INSERT INTO Make VALUES (1, 'Toyota'), (2, 'Lexus'), (3, 'Peterbilt');
  CREATE TABLE Model (Id, Name);
  INSERT INTO Model VALUES (10, 'Prius'), (11, 'Tundra'), (20, 'CT'), (30, '387');
  CREATE TABLE Make_Model (MakeId, ModelId);
  INSERT INTO Make_Model VALUES (1, 10), (1, 11), (2, 20), (3, 30);
  CREATE TABLE Wmi (Id, Wmi, VehicleTypeId);
  INSERT INTO Wmi VALUES (1, 'JTD', 2), (2, 'JTH', 2), (3, '5TF', 3), (4, '1XP', 3), (5, '5SF', 6);
  CREATE TABLE Wmi_Make (WmiId, MakeId);
  INSERT INTO Wmi_Make VALUES (1, 1), (2, 2), (3, 1), (4, 3), (5, 1);
  CREATE TABLE Wmi_VinSchema (WmiId, VinSchemaId, YearFrom, YearTo);
  INSERT INTO Wmi_VinSchema VALUES (1, 1, 2010, 2015), (2, 1, 2010, 2010), (2, 2, 2011, NULL), (3, 3, 2007, 2021),
    (4, 4, 2009, 2009), (5, 4, 2009, 2009);
  CREATE TABLE EngineModel (Id, Name);
  INSERT INTO EngineModel VALUES (1, '3UR-FE');
  CREATE TABLE EngineModelPattern (EngineModelId, ElementId, AttributeId);
  INSERT INTO EngineModelPattern VALUES (1, 13, '5.7');
  CREATE TABLE Pattern (VinSchemaId, Keys, ElementId, AttributeId, CreatedOn DEFAULT '2026-03-12T04:06:32.436Z');
  INSERT INTO Pattern (VinSchemaId, Keys, ElementId, AttributeId) VALUES
    (1, 'K', 28, '10'), (1, 'K', 5, '5'), (1, 'Z', 5, '13'), (1, '*N', 13, '1.8'), (1, '*N', 11, '1798'),
    (2, 'K', 28, '20'), (3, 'D', 28, '11'), (3, '*Y', 18, '3ur-fe'), (4, '7', 28, '30');
`

describe('buildVinTables', () => {
  let tables

  beforeAll(async () => {
    const { Database } = await initSqlJs()
    tables = buildVinTables(new Database().run(VPIC_FIXTURE))
  })

  it('keeps cars and the trucks of car makes', () => {
    expect(Object.keys(tables.manufacturers)).toEqual(['5TF', 'JTD', 'JTH'])
  })

  it('names the make of a WMI with one make', () => {
    expect(tables.manufacturers.JTD.make).toBe('Toyota')
  })

  it('names no make for a shared WMI', () => {
    expect(tables.manufacturers.JTH.make).toBeUndefined()
  })

  it('lists the schemas of a WMI newest first', () => {
    expect(tables.manufacturers.JTH.schemas).toEqual([
      [2011, 9999, 1],
      [2010, 2010, 0],
    ])
  })

  it('gives a model the body type whose patterns overlap its own', () => {
    expect(tables.models).toEqual([
      ['Lexus', 'CT'],
      ['Toyota', 'Prius', 'hatchback'],
      ['Toyota', 'Tundra'],
    ])
  })

  it('prefers a displacement in cc to one in litres', () => {
    expect(tables.schemas[0]).toBe('*N c1798;K b1 m1;Z b0')
  })

  it('inherits the displacement of a named engine model', () => {
    expect(tables.schemas[2]).toBe('*Y c5700;D m2')
  })

  it('records the date of the source', () => {
    expect(tables.sourceDate).toBe('2026-03-12')
  })
})
