import type { OrderKind, OrderSide, OrderStatus } from '@sycee/domain/exchange/order';

/** Quote balances count ten-thousandths of one lot at one tick, so fees are whole numbers. */
const QUOTE_UNITS_PER_LOT_TICK = 10_000;

export interface ReferenceAccount {
  base: number;
  quote: number;
}

export interface ReferenceRequest {
  id: string;
  account: ReferenceAccount;
  side: OrderSide;
  kind: OrderKind;
  lots: number;
  /** The guard price for a market order. */
  ticks: number;
  expiryHour: number;
}

interface ReferenceOrder extends ReferenceRequest {
  filledLots: number;
  status: OrderStatus;
}

const isResting = ({ status }: ReferenceOrder) => status === 'open' || status === 'partial';

/**
 * The exchange's rules in their simplest form, sharing no code with the server: one list of
 * orders, matched one lot at a time.
 */
export function createReferenceBook(makerFeeBps: number, takerFeeBps: number) {
  const orders: ReferenceOrder[] = [];
  const house = { quote: 0 };

  const getLotCost = (ticks: number, feeBps: number) => ticks * (QUOTE_UNITS_PER_LOT_TICK + feeBps);

  /** Negative `lots` release the hold. */
  function holdLots({ account, side, ticks }: ReferenceOrder, lots: number): void {
    if (side === 'buy') account.quote -= lots * getLotCost(ticks, makerFeeBps);
    else account.base -= lots;
  }

  function fillLot(order: ReferenceOrder, ticks: number, feeBps: number): void {
    const direction = order.side === 'buy' ? 1 : -1;
    order.account.base += direction;
    order.account.quote -= direction * ticks * QUOTE_UNITS_PER_LOT_TICK + ticks * feeBps;
    house.quote += ticks * feeBps;
    order.filledLots += 1;
    order.status = order.filledLots === order.lots ? 'filled' : 'partial';
  }

  /** One entry for each lot that `request` could take, in priority order. */
  function listOfferedLots({ side, ticks, lots }: ReferenceRequest): ReferenceOrder[] {
    const direction = side === 'buy' ? 1 : -1;
    return orders
      .filter((order) => isResting(order) && order.side !== side)
      .filter((order) => direction * order.ticks <= direction * ticks)
      .sort((a, b) => direction * (a.ticks - b.ticks))
      .flatMap((order) => Array.from({ length: order.lots - order.filledLots }, () => order))
      .slice(0, lots);
  }

  /** Returns the order's status, or the code of its refusal. */
  function placeOrder(request: ReferenceRequest): string {
    const { account, side, kind, lots, ticks } = request;
    const offeredLots = listOfferedLots(request);
    const ownIndex = offeredLots.findIndex((maker) => maker.account === account);
    if (ownIndex === 0) return 'self_trade';
    if (kind === 'market' && offeredLots.length === 0) return 'no_liquidity';
    const takenLots = ownIndex === -1 ? offeredLots : offeredLots.slice(0, ownIndex);
    const restingLots = kind === 'limit' && ownIndex === -1 ? lots - takenLots.length : 0;
    const cost = takenLots.reduce(
      (total, maker) => total + getLotCost(maker.ticks, takerFeeBps),
      restingLots * getLotCost(ticks, makerFeeBps),
    );
    const isFunded =
      side === 'buy' ? account.quote >= cost : account.base >= takenLots.length + restingLots;
    if (!isFunded) return 'insufficient_funds';

    const order: ReferenceOrder = { ...request, filledLots: 0, status: 'open' };
    for (const maker of takenLots) {
      holdLots(maker, -1);
      fillLot(maker, maker.ticks, makerFeeBps);
      fillLot(order, maker.ticks, takerFeeBps);
    }
    holdLots(order, restingLots);
    if (order.filledLots + restingLots < lots) order.status = 'cancelled';
    orders.push(order);
    return order.status;
  }

  function closeOrders(status: OrderStatus, isSelected: (order: ReferenceOrder) => boolean): void {
    for (const order of orders.filter(isResting).filter(isSelected)) {
      holdLots(order, order.filledLots - order.lots);
      order.status = status;
    }
  }

  return { orders, house, placeOrder, closeOrders, listResting: () => orders.filter(isResting) };
}
