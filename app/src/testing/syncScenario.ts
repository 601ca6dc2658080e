import { onTestFinished, vi } from 'vitest';
import { AppError } from '../services/appError';
import { openTestDevice } from './testDevice';

/** Opens one device per entry of `deviceOptions`, all signed in to one new account, for the current test. */
export async function openDevices(testServer, deviceOptions = [{}, {}]) {
  const account = await testServer.createAccount();
  const devices = await Promise.all(
    deviceOptions.map((options) => openTestDevice(testServer.url, account, options)),
  );
  onTestFinished(() => Promise.all(devices.map((device) => device.close())));
  return devices;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** Runs `action` after the server has handled the next request of `device`, before the device sees the response. */
export function interceptNextResponse(device, action) {
  const { sendRequest } = device.api;
  const spy = vi.spyOn(device.api, 'sendRequest').mockImplementation(async (schema, request) => {
    spy.mockRestore();
    const body = await sendRequest(schema, request);
    await action();
    return body;
  });
}

export async function syncWithLostResponse(device, task?) {
  const error = new AppError('network_failed', 'The response was lost');
  interceptNextResponse(device, () => Promise.reject(error));
  await device.runSync(task).catch((thrownError) => {
    if (thrownError !== error) throw thrownError;
  });
}
