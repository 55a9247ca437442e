import type { Scene, SceneContext } from '../scene';

async function relaunchWithSchemaVersion({ page }: SceneContext, schemaVersion: number) {
  await page.evaluate(
    (version) => circletake.services.commit((sql) => sql.execute(`PRAGMA user_version = ${version}`)),
    schemaVersion,
  );
  await page.reload();
  await page.addStyleTag({ content: 'div:has(> [aria-label="Dev panel"]) { display: none }' });
}

export const scenes: Scene[] = [
  {
    name: 'database-too-new',
    async run(context) {
      await relaunchWithSchemaVersion(context, 99);
      await context.captureState('launch', context.t('errors.databaseTooNew'));
    },
  },
  {
    name: 'database-unavailable',
    async run(context) {
      // The first migration runs again, and fails on the tables that exist.
      await relaunchWithSchemaVersion(context, 0);
      await context.captureState('launch', context.t('errors.databaseUnavailable'));
    },
  },
  {
    name: 'render-error',
    async run({ page, t, captureState }) {
      await page.evaluate(() => {
        // React logs every error that a boundary catches.
        console.error = () => undefined;
        circletake.services.projects.listProjects = async () => [null!];
        return circletake.services.commit(async () => undefined);
      });
      await captureState('screen', t('common.errorTitle'));
    },
  },
];
