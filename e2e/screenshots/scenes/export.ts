import type { Scene } from '../scene';

const markersScene: Scene = {
  name: 'markers',
  async run({ page, t, sessionIds, openRoute, pressControl, captureState }) {
    const [singleSessionId, dualSessionId] = sessionIds;
    await openRoute(`/sessions/${singleSessionId}/markers`);
    await captureState('single');

    await pressControl(t('markers.search'));
    const searchField = page.getByRole('searchbox', { name: t('markers.search') });
    await searchField.fill('boom');
    await captureState('search');
    await searchField.fill('crane');
    await captureState('no-match');

    await openRoute(`/sessions/${dualSessionId}/markers`);
    await page.getByRole('img', { name: t('common.markerStrip') }).click();
    await captureState('dual-seek');
  },
};

const markerDetailScene: Scene = {
  name: 'marker',
  async run({ page, t, sessionIds, openRoute, pressControl, captureState }) {
    const sessionId = sessionIds[1];
    const markers = await page.evaluate((id) => circletake.services.markers.listMarkers(id), sessionId);
    const range = markers.find(({ type }) => type === 'RANGE')!;
    await openRoute(`/markers/${range.id}`);
    await captureState('range');
    await pressControl('KEEP', 'radio');
    await captureState('change-type');
    await pressControl(t('common.cancel'));

    await page.evaluate((id) => circletake.services.markers.deleteMarker(id), range.id);
    await captureState('deleted');
    await openRoute(`/sessions/${sessionId}/deleted`);
    await captureState('deleted-list');

    await openRoute(`/markers/${markers[0].id}`);
    await captureState('point');
    await page.evaluate(() => circletake.fakes.database.setFault('diskFull'));
    await pressControl(t('markers.phrases.noise'));
    await captureState('note-not-saved');
  },
};

const exportScene: Scene = {
  name: 'export',
  async run({ page, t, projectId, sessionIds, openRoute, pressControl, captureState }) {
    await openRoute(`/sessions/${sessionIds[0]}/export`);
    await pressControl(/DaVinci Resolve/, 'checkbox');
    await captureState('formats');
    await pressControl(t('exporting.importSteps', { format: t('exporting.formats.resolve.name') }));
    await captureState('import-steps');
    await page.keyboard.press('Escape');
    await pressControl(t('common.export'));
    await captureState('completed');

    const sessionId = await page.evaluate((id) => {
      const draft = { name: 'Day 4', cameraMode: 'single', cameraLabel: 'A', frameRate: '25' } as const;
      return circletake.services.sessions.createSession(id, draft);
    }, projectId);
    await openRoute(`/sessions/${sessionId}/export`);
    await captureState('empty');

    await page.evaluate(async (id) => {
      const { marking, clock } = circletake.services;
      await marking.markTap({ id, cameraTarget: 'both' }, 'RANGE', clock.getNowMs());
      circletake.fakes.shareSheet.setOutcome('failed');
    }, sessionId);
    await captureState('notices');
    await pressControl(t('common.export'));
    await captureState('failed');
  },
};

export const scenes: Scene[] = [markersScene, markerDetailScene, exportScene];
