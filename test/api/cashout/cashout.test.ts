import { describeBankAccounts } from './bank-accounts';
import { describeBatches } from './batches';
import { createCashOutFixture } from './fixture';
import { describeRequests } from './requests';
import { describeStatement } from './statement';

const fixture = createCashOutFixture();

describeBankAccounts(fixture);
describeRequests(fixture);
describeBatches(fixture);
describeStatement(fixture);
