import { MAX_NOTE_LENGTH } from '../../../src/domain/markers';
import { MAX_NAME_LENGTH } from '../../../src/domain/sessions';
import type { Scene } from '../scene';

function repeatToLength(text: string, length: number): string {
  return text.repeat(length).slice(0, length);
}

/** Every screen that shows a name or a note, with the longest that the app accepts. */
export const scenes: Scene[] = [
  {
    name: 'long-text',
    async run({ page, t, projectId, sessionIds, openRoute, pressControl, captureState }) {
      const sessionId = sessionIds[1];
      const name = repeatToLength(`${t('projects.noSessionsMessage')} `, MAX_NAME_LENGTH);
      const note = repeatToLength(`${t('markers.emptyMessage')} `, MAX_NOTE_LENGTH);
      const markerId = await page.evaluate(
        async (input) => {
          const { projects, sessions, markers, recording } = circletake.services;
          await projects.renameProject(input.projectId, input.name);
          const draft = {
            name: input.name,
            cameraMode: 'dual',
            cameraLabel: 'A',
            frameRate: '29.97DF',
          } as const;
          await sessions.updateSession(input.sessionId, draft);
          await recording.startRecording(input.sessionId);
          const sessionMarkers = await markers.listMarkers(input.sessionId);
          const range = sessionMarkers.findLast(({ type }) => type === 'RANGE')!;
          for (const { id } of [range, sessionMarkers.at(-1)!]) await markers.saveNote(id, input.note);
          return range.id;
        },
        { projectId, sessionId, name, note },
      );
      const sessionUrl = `/sessions/${sessionId}`;
      const routes = {
        projects: '/',
        project: `/projects/${projectId}`,
        'new-session': `/projects/${projectId}/new-session`,
        'edit-session': `${sessionUrl}/edit`,
        session: sessionUrl,
        calibrate: `${sessionUrl}/calibrate/B`,
        markers: `${sessionUrl}/markers`,
        export: `${sessionUrl}/export`,
        marker: `/markers/${markerId}`,
      };
      for (const [stateName, href] of Object.entries(routes)) {
        await openRoute(href);
        await captureState(stateName);
      }

      await page.evaluate((id) => circletake.services.markers.deleteMarker(id), markerId);
      await captureState('deleted-marker');
      await openRoute(`${sessionUrl}/deleted`);
      await captureState('deleted-list');

      await openRoute(`/sessions/${sessionIds[0]}`);
      await pressControl(t('session.record'));
      await captureState('other-recording');
    },
  },
];
