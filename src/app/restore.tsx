export { RestoreScreen as default } from '@/features/sharing/backup/restore-screen';
