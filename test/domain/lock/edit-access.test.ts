import { getEditAccess } from '@/domain/lock/edit-access';

it.each([
  ['with the lock off', { isLockOn: false, isEditMode: false }],
  ['with the lock on', { isLockOn: true, isEditMode: false }],
  ['in edit mode', { isLockOn: false, isEditMode: true }],
])('keeps the demo read-only %s', (_name, lockState) => {
  expect(getEditAccess('demo', lockState)).toBe('read_only');
});
