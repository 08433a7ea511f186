/** Books what has become final on a chain. */
export const settleLoopName = (chain: string) => `custody.settle.${chain}`;
/** Signs and broadcasts on a chain. */
export const sendLoopName = (chain: string) => `custody.send.${chain}`;
export const auditLoopName = (chain: string) => `custody.audit.${chain}`;
