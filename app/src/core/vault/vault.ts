import { useStore } from 'zustand';
import { perApp } from '../services';
import { useServices } from '../services-context';
import { createVault } from './create-vault';
import type { VaultState } from './vault-file';

export const vaultOf = perApp(({ device }) => createVault(device));

export const useVault = () => vaultOf(useServices());

export const useVaultState = <Value>(select: (state: VaultState) => Value) =>
  useStore(useVault().state, select);
