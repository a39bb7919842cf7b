import { serveExport } from './serveExport';

export default async function globalSetup() {
  const { url, stop } = await serveExport();
  process.env.APP_URL = url;
  return stop;
}
