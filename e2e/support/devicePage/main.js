import { createDevice } from '../../../src/device';

window.device = createDevice();
