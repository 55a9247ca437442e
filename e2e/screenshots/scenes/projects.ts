import type { Scene } from '../scene';

const LONGEST_NAME = 'The harbour documentary, second unit, pick-ups and interviews with the old crews';

export const scenes: Scene[] = [
  {
    name: 'projects',
    async run({ page, t, sessionIds, pressControl, captureState }) {
      await page.evaluate(
        async ({ name, sessionId }) => {
          await circletake.services.projects.createProject(name);
          await circletake.services.recording.startRecording(sessionId);
        },
        { name: LONGEST_NAME, sessionId: sessionIds[0] },
      );
      await captureState('list');
      await pressControl(t('projects.moreOptions', { name: LONGEST_NAME }));
      await captureState('menu');
      await pressControl(t('common.rename'));
      await page.getByRole('textbox').fill(`${LONGEST_NAME}!`);
      await pressControl(t('common.save'));
      await captureState('name-too-long');
      await pressControl(t('common.cancel'));
      await pressControl(t('projects.moreOptions', { name: LONGEST_NAME }));
      await pressControl(t('common.delete'));
      await captureState('delete');
    },
  },
  {
    name: 'first-run',
    async run({ page, t, projectId, pressControl, captureState }) {
      await page.evaluate((id) => circletake.services.projects.deleteProject(id), projectId);
      await captureState('welcome');
      await pressControl(t('projects.createFirst'));
      await page.getByRole('textbox').fill('Pilot');
      await captureState('new-project');
      await pressControl(t('projects.create'));
      await page.getByRole('button', { name: t('projects.createSession') }).waitFor();
      await captureState('new-session');
      await pressControl(t('common.close'));
      await captureState('no-sessions');
    },
  },
  {
    name: 'project',
    async run({ page, t, projectId, sessionIds, openRoute, pressControl, captureState }) {
      await page.evaluate((id) => circletake.services.recording.startRecording(id), sessionIds[0]);
      await openRoute(`/projects/${projectId}`);
      await captureState('sessions');
      await pressControl(t('projects.moreOptions', { name: 'Day 3, kitchen' }));
      await captureState('session-menu');
      await pressControl(t('projects.editSession'));
      await captureState('edit-session');
      await openRoute('/projects/deleted');
      await captureState('deleted');
      await openRoute('/unknown');
      await captureState('not-found');
    },
  },
];
