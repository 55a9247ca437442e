import { createRadioMonitor } from './radioMonitor';

/** Android reports a missing permission as 'denied', and announces no change when it is granted. */
async function answerPrompt(stateAfterPrompt) {
  let state = 'denied';
  const states = [];
  const ble = {
    addRadioStateListener(listener) {
      listener(state);
      return () => undefined;
    },
    async requestPermission() {
      await Promise.resolve();
      state = stateAfterPrompt;
    },
  };
  const monitor = createRadioMonitor(ble, (newState) => states.push(newState));
  const request = monitor.requestPermission();
  monitor.setMonitoring(true);
  await request;
  return states;
}

it.each(['on', 'denied'])('reports only the state after the prompt: %s', async (stateAfterPrompt) => {
  expect(await answerPrompt(stateAfterPrompt)).toEqual([stateAfterPrompt]);
});
