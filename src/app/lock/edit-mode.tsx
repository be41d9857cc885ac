export { StartEditModeScreen as default } from '@/features/lock/start-edit-mode-screen';
