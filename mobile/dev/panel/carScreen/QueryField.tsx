import { useState, type ReactElement } from 'react'
import SearchField from '@/components/forms/SearchField'

interface QueryFieldProps {
  label: string
  onChangeQuery: (query: string) => void
}

/** Keeps its own text, as a car's search field does. */
const QueryField = ({ label, onChangeQuery }: QueryFieldProps): ReactElement => {
  const [query, setQuery] = useState('')
  const changeQuery = (text: string): void => {
    setQuery(text)
    onChangeQuery(text)
  }
  return <SearchField label={label} value={query} onChangeText={changeQuery} />
}

export default QueryField
