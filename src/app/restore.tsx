export { RestoreScreen as default } from '@/features/import/restore-screen';
