import { requestSensorAccess } from './sensorAccess';

test('the result is requested once the prompts have been shown', async () => {
  expect(await requestSensorAccess({ requestSensorAccess: async () => true })).toBe('requested');
});

test('the result is unsupported on a device without HealthKit', async () => {
  expect(await requestSensorAccess({ requestSensorAccess: async () => false })).toBe('unsupported');
});

test('the result is unsupported without the native module', async () => {
  expect(await requestSensorAccess(null)).toBe('unsupported');
});
