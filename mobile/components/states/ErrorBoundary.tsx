import { Component, type ReactNode } from 'react'
import FatalErrorScreen from './FatalErrorScreen'

interface ErrorBoundaryState {
  hasError: boolean
}

class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <FatalErrorScreen cause="crash" onRetry={() => this.setState({ hasError: false })} />
    }
    return this.props.children
  }
}

export default ErrorBoundary
