import { registerRootComponent } from 'expo';
import './src/covered-screens.css';
import { registerRobotoFonts } from './src/fonts';
import { discardPhone, PreviewApp, startPhone } from './src/preview-app';

window.preview = { startPhone, discardPhone };
startPhone();

registerRobotoFonts();
registerRootComponent(PreviewApp);
