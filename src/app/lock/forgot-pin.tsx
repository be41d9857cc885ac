export { ForgotPinScreen as default } from '@/features/lock/forgot-pin-screen';
