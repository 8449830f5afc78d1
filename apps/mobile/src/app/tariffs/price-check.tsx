export { PriceCheckScreen as default } from '../../features/tariffs/price-check-screen';
