import type { ReactNode } from 'react';

export const Gate = ({ children }: { children: ReactNode }) => children;
