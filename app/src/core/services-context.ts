import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/stores/settings';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs the App above it');
  return services;
}

export const useSettings = <Value>(select: (settings: Settings) => Value) =>
  useStore(useServices().settings, select);
