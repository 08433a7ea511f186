import { describeCrashRecovery } from './suites/crash-recovery';
import { describeExecution } from './suites/execution';
import { createSwapFixture } from './suites/fixture';
import { describeIrregularPayments } from './suites/irregular-payments';
import { describeReservations } from './suites/reservations';
import { describeScreening } from './suites/screening';

// The suites share one fixture, because starting two chains and funding reserves takes seconds.
const fixture = createSwapFixture();

describeExecution(fixture);
describeReservations(fixture);
describeIrregularPayments(fixture);
describeScreening(fixture);
describeCrashRecovery(fixture);
