import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { install } from 'react-native-quick-crypto';

// The key libraries expect `crypto` and `TextDecoder`, and Hermes has neither.
install();
Object.assign(globalThis, { TextDecoder });
