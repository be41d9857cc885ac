export { ScanScreen as default } from '@/features/sharing/import/scan-screen';
