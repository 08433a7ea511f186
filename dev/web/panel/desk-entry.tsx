import './desk.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Desk } from './Desk';

createRoot(document.getElementById('desk') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Desk />
  </QueryClientProvider>,
);
