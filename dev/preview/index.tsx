// react-native-web calls `matchMedia` as it loads, so this import comes first.
import './src/media-queries';
import { registerRootComponent } from 'expo';
import './src/covered-screens.css';
import { registerRobotoFonts } from './src/fonts';
import { discardPhone, PreviewApp, startPhone } from './src/preview-app';

window.preview = { startPhone, discardPhone };
void startPhone({ isPersistent: true });

registerRobotoFonts();
registerRootComponent(PreviewApp);
