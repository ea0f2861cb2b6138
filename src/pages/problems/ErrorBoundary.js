import PropTypes from 'prop-types';
import { Component } from 'react';

/** Shows `fallback({ error, onRetry })` in place of children that failed to render. */
export class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasFailed: false };
  }

  static getDerivedStateFromError(error) {
    return { hasFailed: true, error };
  }

  componentDidCatch(error) {
    const { onError } = this.props;
    onError(error);
  }

  render() {
    const { children, fallback } = this.props;
    const { hasFailed, error } = this.state;
    if (!hasFailed) return children;
    return fallback({ error, onRetry: () => this.setState({ hasFailed: false }) });
  }
}

ErrorBoundary.propTypes = {
  fallback: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
  children: PropTypes.node,
};
