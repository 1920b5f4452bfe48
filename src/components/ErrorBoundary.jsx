import { Component } from 'react';

/** Replaces `children` with `<Fallback error onRetry />` when they throw. */
class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { Fallback, children } = this.props;
    const { error } = this.state;
    return error === null ? (
      children
    ) : (
      <Fallback error={error} onRetry={() => this.setState({ error: null })} />
    );
  }
}

export default ErrorBoundary;
