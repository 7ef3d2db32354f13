import { setImmediate } from 'node:timers/promises';
import bcrypt from 'bcrypt';
import { hashPassword, matchesPassword } from './passwords';

it('starts at most two bcrypt operations at a time', async () => {
  const startPendingOperation = jest.fn(() => new Promise(() => {}));
  jest.spyOn(bcrypt, 'hash').mockImplementation(startPendingOperation);
  jest.spyOn(bcrypt, 'compare').mockImplementation(startPendingOperation);

  void hashPassword('password');
  void matchesPassword('password', 'stored hash');
  void matchesPassword('password');
  await setImmediate();

  expect(startPendingOperation).toHaveBeenCalledTimes(2);
});
