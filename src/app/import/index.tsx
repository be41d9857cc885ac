export { UnreadableCodeScreen as default } from '@/features/sharing/import/unreadable-code-screen';
