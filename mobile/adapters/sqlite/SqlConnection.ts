export type SqlValue = string | number | null

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
}
