import { Provider } from 'react-redux';

import { ServicesContext } from '../shared/hooks/useServices.js';
import AppFrame from './AppFrame.jsx';
import AppRoot from './AppRoot.jsx';
import { startServices } from './startServices.js';
import { createStore } from './store.js';

/** The root component, on services that know nothing of Firebase. */
export function createShell(baseServices) {
  const store = createStore();
  const services = startServices(baseServices, store);

  return function App() {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <AppFrame>
            <AppRoot />
          </AppFrame>
        </ServicesContext>
      </Provider>
    );
  };
}
