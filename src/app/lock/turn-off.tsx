export { TurnOffLockScreen as default } from '@/features/lock/turn-off-lock-screen';
