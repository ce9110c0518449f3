import { Component } from 'react';

import i18n from '../i18n/index.js';
import ProblemScreen from './ProblemScreen.jsx';

/** The store and the outbox live outside React, so remounting the screens loses nothing saved. */
export default class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <ProblemScreen
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashMessage', { message: error.message })}
        action={{ label: i18n.t('common.retry'), onPress: () => this.setState({ error: null }) }}
      />
    );
  }
}
