export { PortfolioListScreen as default } from '@/features/viewer/portfolio-list/portfolio-list-screen';
