export { default as AccountLinks } from './components/AccountLinks.jsx';
export { default as SettingsScreen } from './screens/SettingsScreen.jsx';
export { selectIsDeletingAccount, settingsSlice } from './settingsSlice.js';
