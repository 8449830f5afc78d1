import accepted from '../../assets/scan-accepted.wav';
import notice from '../../assets/scan-notice.wav';
import refused from '../../assets/scan-refused.wav';

export const SCAN_SOUNDS = { accepted, notice, refused };
