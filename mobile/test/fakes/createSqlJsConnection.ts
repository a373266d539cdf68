import initSqlJs from 'sql.js/dist/sql-asm.js'

/** An in-memory SQLite database behind the SqlConnection interface. */
export const createSqlJsConnection = async () => {
  const { Database } = await initSqlJs()
  const database = new Database()

  const getAllAsync = async (sql, parameters = []) => {
    const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters)
    return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync,
  }
}
