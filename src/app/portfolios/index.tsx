export { PortfolioListScreen as default } from '@/features/portfolio-list/portfolio-list-screen';
