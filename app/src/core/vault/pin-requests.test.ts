import { expect, test, vi } from 'vitest';
import { createPinRequests } from './pin-requests';

test('dismissed while the PIN is being checked, the action never runs', async () => {
  const { state, confirm } = createPinRequests();
  const pay = vi.fn();
  const paying = confirm('Pay', pay);
  const { request } = state.getState();
  request.dismiss();
  await request.approve({});
  expect(await paying).toBeUndefined();
  expect(pay).not.toHaveBeenCalled();
});

test('dismissed during the action, it still reports the result and allows no second payment', async () => {
  const { state, confirm } = createPinRequests();
  const paying = confirm('Pay', () => new Promise((resolve) => setTimeout(resolve, 0, 'paid')));
  state.getState().request.approve({});
  state.getState().request.dismiss();
  expect(await confirm('Pay again', vi.fn())).toBeUndefined();
  expect(state.getState()).toMatchObject({ request: { summary: 'Pay' }, hidden: false });
  expect(await paying).toBe('paid');
});

test('a failing action closes the prompt and is rethrown', async () => {
  const { state, confirm } = createPinRequests();
  const paying = confirm('Pay', () => Promise.reject(new Error('refused')));
  state.getState().request.approve({});
  await expect(paying).rejects.toThrow('refused');
  expect(state.getState()).toEqual({});
});
