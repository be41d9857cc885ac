export { ScanScreen as default } from '@/features/import/scan-screen';
