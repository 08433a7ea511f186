import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { panelApi } from './panel-api';

interface FaucetChain {
  key: string;
  name: string;
  assets: string[];
}

export function Faucet() {
  const { data: chains = [] } = useQuery({
    queryKey: ['chains'],
    queryFn: () => panelApi<FaucetChain[]>('/chains'),
  });
  const [chainKey, setChainKey] = useState<string>();
  const chain = chains.find(({ key }) => key === chainKey) ?? chains[0];
  const paying = useMutation({
    mutationFn(form: FormData) {
      const to = String(form.get('to'));
      return panelApi('/faucet', {
        ...Object.fromEntries(form),
        [to.includes('@') ? 'email' : 'address']: to,
      });
    },
  });
  const outcomes = { idle: '', pending: 'Paying…', success: 'Paid.', error: paying.error?.message };
  return (
    <section aria-label="Faucet">
      <h2>Faucet</h2>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          paying.mutate(new FormData(event.currentTarget));
        }}
      >
        <input required name="to" aria-label="Pay to" placeholder="An address or an email" />
        <div className="row">
          <input required name="amount" aria-label="Faucet amount" defaultValue="10" />
          <select name="asset" aria-label="Faucet asset">
            {chain?.assets.map((asset) => (
              <option key={asset} value={asset}>
                {asset.toUpperCase()}
              </option>
            ))}
          </select>
          <select
            name="chain"
            aria-label="Faucet chain"
            onChange={({ target }) => setChainKey(target.value)}
          >
            {chains.map(({ key, name }) => (
              <option key={key} value={key}>
                {name}
              </option>
            ))}
          </select>
        </div>
        <div className="row">
          <output>{outcomes[paying.status]}</output>
          <button type="submit">Pay</button>
        </div>
      </form>
    </section>
  );
}
