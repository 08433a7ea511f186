import { useQuery } from '@tanstack/react-query';
import { panelApi } from './panel-api';

type Mail = Record<'to' | 'subject' | 'text' | 'at', string>;

export function Inbox() {
  const { data = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: () => panelApi<Mail[]>('/mail'),
    refetchInterval: 1500,
  });
  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      <p>Sign-in codes for any email address arrive here.</p>
      {data.slice(0, 12).map(({ to, subject, text, at }) => (
        <details key={at + to + subject}>
          <summary>
            {subject} <small>{to}</small>
          </summary>
          <p>{text}</p>
        </details>
      ))}
    </section>
  );
}
