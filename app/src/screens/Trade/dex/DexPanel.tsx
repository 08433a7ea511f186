import type { DexVenue, PanelProps } from '../venue';

export const DexPanel = (_props: PanelProps<DexVenue>) => null;
