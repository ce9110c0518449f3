export { default as CompletionEntry } from './components/CompletionEntry.jsx';
export { default as NoChoresPanel } from './components/NoChoresPanel.jsx';
export { describeLateness } from './describeChore.js';
export { useChoreActions } from './hooks/useChoreActions.js';
export { useChoreNavigation } from './hooks/useChoreNavigation.js';
export { default as AllChoresScreen } from './screens/AllChoresScreen.jsx';
export { default as ChoreDetailScreen } from './screens/ChoreDetailScreen.jsx';
export { default as ChoreEditorScreen } from './screens/ChoreEditorScreen.jsx';
