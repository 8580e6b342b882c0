import { createSeededTemplate } from './createSeededTemplate';
import { servePreview } from './servePreview';
import { deleteServerData } from './TestServer';

/** Passes the preview's address and the seeded template to the workers, and returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const preview = await servePreview();
  const template = await createSeededTemplate(preview.appUrl);
  process.env.E2E_APP_URL = preview.appUrl;
  process.env.E2E_TEMPLATE = JSON.stringify(template);

  return async () => {
    preview.close();
    await deleteServerData(template);
  };
}
