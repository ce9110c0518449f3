import { press, renderApp } from '../../test/jest/renderApp.jsx';

test("a zone that the phone lacks can be replaced by the phone's own", async () => {
  const { callBackend } = await renderApp({ household: { timezone: 'Mars/Olympus' } });
  await press('Use Europe/Berlin');
  expect(callBackend).toHaveBeenCalledWith('updateHousehold', { timezone: 'Europe/Berlin' });
});
