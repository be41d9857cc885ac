export { SetPinScreen as default } from '@/features/lock/set-pin-screen';
