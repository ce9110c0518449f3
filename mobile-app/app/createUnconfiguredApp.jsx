import i18n from '../i18n/index.js';
import AppFrame from './AppFrame.jsx';
import ProblemScreen from './ProblemScreen.jsx';

/** The root component of a build that lacks required settings; it names them. */
export function createUnconfiguredApp(missingNames) {
  return function UnconfiguredApp() {
    return (
      <AppFrame>
        <ProblemScreen title={i18n.t('common.missingSettings')} message={missingNames.join('\n')} />
      </AppFrame>
    );
  };
}
