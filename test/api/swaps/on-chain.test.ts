import { describeCrashRecovery } from './crash-recovery';
import { describeExecution } from './execution';
import { createSwapFixture } from './fixture';
import { describeIrregularPayments } from './irregular-payments';
import { describeReservations } from './reservations';
import { describeScreening } from './screening';
import { describeSweepBack } from './sweep-back';

// The suites share one fixture, because starting two chains and funding reserves takes seconds.
const fixture = createSwapFixture();

describeExecution(fixture);
describeReservations(fixture);
describeIrregularPayments(fixture);
describeScreening(fixture);
describeCrashRecovery(fixture);
describeSweepBack(fixture);
