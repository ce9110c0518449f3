export { default as ProgressScreen } from './screens/ProgressScreen.jsx';
