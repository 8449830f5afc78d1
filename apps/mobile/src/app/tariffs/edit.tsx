export { TariffFormScreen as default } from '../../features/tariffs/tariff-form-screen';
