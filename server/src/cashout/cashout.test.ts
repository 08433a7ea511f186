import { describeBankAccounts } from './suites/bank-accounts';
import { describeBatches } from './suites/batches';
import { createCashOutFixture } from './suites/fixture';
import { describeRequests } from './suites/requests';
import { describeStatement } from './suites/statement';

const fixture = createCashOutFixture();

describeBankAccounts(fixture);
describeRequests(fixture);
describeBatches(fixture);
describeStatement(fixture);
