export { TariffListScreen as default } from '../../features/tariffs/tariff-list-screen';
