import { Root } from '@courier/mobile/src/root';
import { registerRootComponent } from 'expo';
import './src/covered-screens.css';
import { registerRobotoFonts } from './src/fonts';
import { createPreviewPhone } from './src/preview-phone';

const { services, controls } = createPreviewPhone();
window.phone = controls;

registerRobotoFonts();
registerRootComponent(() => <Root services={services} />);
