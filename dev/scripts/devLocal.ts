import { explainFailure } from './explainFailure';
import { requireFreeAppPort, serveApp } from './serveApp';

await requireFreeAppPort().catch(explainFailure);
await serveApp();
