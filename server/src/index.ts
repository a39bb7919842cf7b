export type { SettingsInput } from './settings';
export { startServer, type RunningServer } from './startServer';
