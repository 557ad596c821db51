import { writeIcons } from './assets/writeIcons';
import { writeSounds } from './assets/writeSounds';

writeIcons('assets/images');
writeSounds('assets/sounds');
