export { UnreadableCodeScreen as default } from '@/features/import/unreadable-code-screen';
