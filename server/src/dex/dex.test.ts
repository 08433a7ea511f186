import { describeCancellationAndExpiry } from './suites/cancellation-and-expiry';
import { createDexFixture } from './suites/fixture';
import { describeKeeper } from './suites/keeper';
import { describeLimitOrders } from './suites/limit-orders';
import { describeMarketTrades } from './suites/market-trades';

// The suites share one fixture, because deploying the contracts takes seconds.
const fixture = createDexFixture();

describeMarketTrades(fixture);
describeLimitOrders(fixture);
describeKeeper(fixture);
describeCancellationAndExpiry(fixture);
