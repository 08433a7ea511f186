import { describeCancellationAndExpiry } from './cancellation-and-expiry';
import { createDexFixture } from './fixture';
import { describeKeeper } from './keeper';
import { describeLimitOrders } from './limit-orders';
import { describeMarketTrades } from './market-trades';

// The suites share one fixture, because deploying the contracts takes seconds.
const fixture = createDexFixture();

describeMarketTrades(fixture);
describeLimitOrders(fixture);
describeKeeper(fixture);
describeCancellationAndExpiry(fixture);
