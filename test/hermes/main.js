import './phone-globals';
import { walletWork } from './wallet-work';

walletWork().then(
  (results) => print(JSON.stringify(results)),
  (error) => print(JSON.stringify({ failed: error.stack })),
);
